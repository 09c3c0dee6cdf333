"""Train a model on rendered samples. Running it again resumes from the checkpoint."""

import argparse
import time
from collections import defaultdict
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.optim.swa_utils import AveragedModel

from optimizer import KernelOptimizer
from renderer.sampling import Sampler
from shards import Sample, read_shards
from tasks import TASKS, Task

BATCH_SIZE = 16
CHECKPOINT_INTERVAL = 500
WARMUP_STEPS = 100
AVERAGING_INTERVAL = 10
AVERAGING_RATE = 0.02
KERNEL_LEARNING_RATE = 0.012
OTHER_LEARNING_RATE = 0.004


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", choices=TASKS)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--steps", type=int, default=40_000, help="the step at which to stop")
    parser.add_argument("--threads", type=int, default=1)
    return parser.parse_args()


def create_batch(task: Task, samples: list[Sample], seed: int) -> list[Tensor]:
    sampler = Sampler(seed)
    examples = [
        task.create_example(sample, sampler) for sample in sampler.sample(samples, BATCH_SIZE)
    ]
    return [
        torch.from_numpy(np.stack(arrays)).float().permute(0, 3, 1, 2)
        for arrays in zip(*examples, strict=True)
    ]


def get_schedule_factor(step: int, step_count: int) -> float:
    """Warm up, hold, then decay linearly over the last 60% of step_count."""
    return min((step + 1) / WARMUP_STEPS, 1, (step_count - step) / (0.6 * step_count))


def main() -> None:
    arguments = parse_arguments()
    cv2.setNumThreads(1)
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)

    task = TASKS[arguments.model]
    network = task.create_network()
    for parameter in network.parameters():
        if parameter.ndim == 4:
            parameter.data = parameter.data.contiguous(memory_format=torch.channels_last)
    average = AveragedModel(
        network,
        avg_fn=lambda mean, value, _: mean + AVERAGING_RATE * (value - mean),
        use_buffers=True,
    )
    parameters = list(network.parameters())
    kernel_optimizer = KernelOptimizer([item for item in parameters if item.shape[2:] == (3, 3)])
    optimizer = torch.optim.Adam(
        [item for item in parameters if item.shape[2:] != (3, 3)], fused=True
    )

    first_step = 0
    if arguments.checkpoint.exists():
        checkpoint = torch.load(arguments.checkpoint)
        network.load_state_dict(checkpoint["network"])
        optimizer.load_state_dict(checkpoint["optimizer"])
        first_step = checkpoint["step"]

    for start_step in range(first_step, arguments.steps, CHECKPOINT_INTERVAL):
        # Reading the directory again picks up shards that were rendered meanwhile.
        samples = read_shards(arguments.data_directory)
        steps = range(start_step, min(start_step + CHECKPOINT_INTERVAL, arguments.steps))
        mean_losses: dict[str, float] = defaultdict(float)
        start_time = time.monotonic()
        for step in steps:
            images, *targets = create_batch(task, samples, step)
            losses = task.compute_losses(network(images), targets)
            network.zero_grad()
            torch.autograd.backward(list(losses.values()))
            factor = get_schedule_factor(step, arguments.steps)
            kernel_optimizer.apply_gradients(KERNEL_LEARNING_RATE * factor)
            optimizer.param_groups[0]["lr"] = OTHER_LEARNING_RATE * factor
            optimizer.step()
            if step % AVERAGING_INTERVAL == 0:
                average.update_parameters(network)
            for name, loss in losses.items():
                mean_losses[name] += loss.item() / len(steps)

        temporary_path = arguments.checkpoint.with_suffix(".tmp")
        state = {
            "network": network.state_dict(),
            "average": average.module.state_dict(),
            "optimizer": optimizer.state_dict(),
            "step": steps.stop,
        }
        torch.save(state, temporary_path)
        temporary_path.replace(arguments.checkpoint)
        report = " ".join(f"{name}={loss:.3f}" for name, loss in mean_losses.items())
        seconds = time.monotonic() - start_time
        print(
            f"step={steps.stop} samples={len(samples)} seconds={seconds:.0f} {report}", flush=True
        )


if __name__ == "__main__":
    main()

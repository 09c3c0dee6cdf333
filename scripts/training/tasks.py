"""What differs between the two models, by model name."""

from collections.abc import Callable
from dataclasses import dataclass

from cv2.typing import MatLike
from torch import Tensor, nn

import detector_task
import locator_task
from networks import ArrowDetector, FaceLocator
from renderer.sampling import Sampler
from shards import Sample


@dataclass(frozen=True)
class Task:
    create_network: Callable[[], nn.Module]
    create_example: Callable[[Sample, Sampler], list[MatLike]]
    compute_losses: Callable[[tuple[Tensor, Tensor], list[Tensor]], dict[str, Tensor]]


TASKS = {
    "detector": Task(ArrowDetector, detector_task.create_example, detector_task.compute_losses),
    "locator": Task(FaceLocator, locator_task.create_example, locator_task.compute_losses),
}

"""Export a checkpoint to ONNX, with the pixel work that would be slow in JavaScript."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from tasks import TASKS

PAPER_LEVEL = 220
MAX_GAIN = 3


def convert_bitmap(bitmap: Tensor) -> Tensor:
    """Convert RGBA bytes (height, width, 4) to a batch of one RGB image."""
    return bitmap.permute(2, 0, 1)[None, :3].float()


def brighten_view(view: Tensor) -> Tensor:
    """Raise a dim view until its brightest patch is about as bright as paper in good light."""
    brightest = functional.avg_pool2d(view, 16).max()
    return view * (PAPER_LEVEL / brightest.clamp(PAPER_LEVEL / MAX_GAIN, PAPER_LEVEL))


class LocatorGraph(nn.Module):
    def __init__(self, network: nn.Module) -> None:
        super().__init__()
        self.network = network

    def forward(self, bitmap: Tensor) -> Tensor:
        """Return (families + 3, height / 8, width / 8). Both sides must be multiples of 32."""
        center_logits, shapes = self.network(convert_bitmap(bitmap))
        return torch.cat([center_logits.sigmoid(), shapes], 1)[0]


class DetectorGraph(nn.Module):
    def __init__(self, network: nn.Module) -> None:
        super().__init__()
        self.network = network

    def forward(self, bitmap: Tensor, homography: Tensor, axis: Tensor) -> Tensor:
        """Return the expected number of tips in each 2 x 2 cell of the corrected view.

        The view's pixel in row i and column j shows the point (axis[j], axis[i]), which homography
        maps to bitmap, from -1 to 1 on both axes. The length of axis must be a multiple of 16.
        """
        columns, rows = axis[None, None, :], axis[None, :, None]
        coefficients = homography[:, :, None, None]
        points = coefficients[:, 0] * columns + (coefficients[:, 1] * rows + coefficients[:, 2])
        grid = (points[:2] / points[2:]).permute(1, 2, 0)[None]
        view = functional.grid_sample(convert_bitmap(bitmap), grid, align_corners=False)
        view = brighten_view(view)
        # Averaging over a half turn evens out the errors of one orientation.
        upright, turned = self.network(torch.cat([view, view.flip(2, 3)]))[0].sigmoid().unbind()
        density: Tensor = (upright[0] + turned[0].flip(0, 1)) / 2
        return density


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", choices=TASKS)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()

    network = TASKS[arguments.model].create_network()
    network.load_state_dict(torch.load(arguments.checkpoint)["average"])
    graph: nn.Module = LocatorGraph(network)
    inputs = {"bitmap": torch.zeros(64, 96, 4, dtype=torch.uint8)}
    dynamic_axes = {"bitmap": {0: "height", 1: "width"}, "output": {1: "rows", 2: "columns"}}
    if arguments.model == "detector":
        graph = DetectorGraph(network)
        inputs |= {"homography": torch.eye(3), "axis": torch.linspace(-1, 1, 64)}
        dynamic_axes |= {"axis": {0: "size"}, "output": {0: "rows", 1: "columns"}}
    torch.onnx.export(
        graph.eval(),
        tuple(inputs.values()),
        arguments.output_path,
        input_names=list(inputs),
        output_names=["output"],
        dynamic_axes=dynamic_axes,
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    main()

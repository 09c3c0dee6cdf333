"""Training examples and loss of the arrow detector."""

import cv2
import numpy as np
from cv2.typing import MatLike
from torch import Tensor
from torch.nn import functional

from augmentation import add_density, reorient_image, shift_colors
from renderer.sampling import Sampler
from shards import Sample, decode_image

CROP_SIZE = 128
# Cells this close to the crop's edge carry no loss: the shaft of a tip there may be out of view.
BORDER_CELLS = 3


def create_example(sample: Sample, sampler: Sampler) -> list[MatLike]:
    """Return a crop, its tip density and its field of unit vectors from tip to nock."""
    jpeg, labels = sample
    image = decode_image(jpeg)
    left, top = (sampler.randint(0, image.shape[0] - CROP_SIZE) for _ in range(2))
    crop, matrix = reorient_image(image[top : top + CROP_SIZE, left : left + CROP_SIZE], sampler)
    middle = (CROP_SIZE - 1) / 2
    arrows = (np.reshape(labels, (-1, 2, 2)) - (left, top) - middle) @ matrix.T + middle

    tips = np.zeros((CROP_SIZE // 2, CROP_SIZE // 2, 1), np.float32)
    shafts = np.zeros((CROP_SIZE // 4, CROP_SIZE // 4, 2), np.float32)
    for tip, nock in arrows:
        if np.abs(tip - middle).max() < middle:
            add_density(tips[..., 0], tip, 2)
        direction = (nock - tip) / (np.linalg.norm(nock - tip) + 1e-6)
        start, end = (np.rint((point - 1.5) / 4 * 16).astype(int).tolist() for point in (tip, nock))
        cv2.line(shafts, start, end, direction.tolist(), shift=4)
    return [shift_colors(crop, sampler), tips, shafts]


def compute_losses(outputs: tuple[Tensor, Tensor], targets: list[Tensor]) -> dict[str, Tensor]:
    tip_logits, shaft_output = outputs
    tips, directions = targets
    interior = (..., slice(BORDER_CELLS, -BORDER_CELLS), slice(BORDER_CELLS, -BORDER_CELLS))
    shaft_mask = directions.square().sum(1, keepdim=True).round()
    tip_loss = functional.binary_cross_entropy_with_logits(
        tip_logits[interior], tips[interior], reduction="sum"
    )
    direction_error = functional.smooth_l1_loss(
        shaft_output[:, 1:], directions, reduction="none", beta=0.3
    )
    return {
        "tip": tip_loss / len(tips),
        "shaft": 10 * functional.binary_cross_entropy_with_logits(shaft_output[:, :1], shaft_mask),
        "direction": 20 * (direction_error * shaft_mask).mean(),
    }

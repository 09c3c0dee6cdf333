"""Training examples and loss of the face locator."""

import numpy as np
from cv2.typing import MatLike
from torch import Tensor
from torch.nn import functional

from augmentation import add_density, reorient_image, shift_colors
from renderer.faces import FAMILIES
from renderer.sampling import Sampler
from shards import Sample, decode_image

CROP_SIZE = 160
STRIDE = 8


def encode_shape(jacobian: MatLike) -> MatLike:
    """Return the shape parameters of FaceLocator for the unit circle mapped by jacobian."""
    axes, radii, _ = np.linalg.svd(jacobian.astype(np.float64))
    logarithm = axes @ np.diag(np.log(radii)) @ axes.T
    (first, shear), (_, second) = logarithm
    return np.array([(first + second) / 2, (first - second) / 2, shear])


def create_example(sample: Sample, sampler: Sampler) -> list[MatLike]:
    """Return a crop, its density of spot centers by family, and the shape at each center."""
    jpeg, labels = sample
    image = decode_image(jpeg)
    left, top = (sampler.randint(0, image.shape[0] - CROP_SIZE) for _ in range(2))
    crop, matrix = reorient_image(image[top : top + CROP_SIZE, left : left + CROP_SIZE], sampler)
    middle = (CROP_SIZE - 1) / 2
    cell_count = CROP_SIZE // STRIDE
    centers = np.zeros((cell_count, cell_count, len(FAMILIES)), np.float32)
    shapes = np.zeros((cell_count, cell_count, 3), np.float32)
    for family_index, x, y, *jacobian in labels:
        center = matrix @ (np.array([x - left, y - top]) - middle) + middle
        density = add_density(centers[..., int(family_index)], center, STRIDE)
        shapes[density > 1e-3] = encode_shape(matrix @ np.reshape(jacobian, (2, 2)))
    return [shift_colors(crop, sampler), centers, shapes]


def compute_losses(outputs: tuple[Tensor, Tensor], targets: list[Tensor]) -> dict[str, Tensor]:
    center_logits, predicted_shapes = outputs
    centers, shapes = targets
    center_loss = functional.binary_cross_entropy_with_logits(
        center_logits, centers, reduction="sum"
    )
    shape_loss = ((predicted_shapes - shapes).abs() * centers.sum(1, keepdim=True)).sum()
    return {"center": center_loss / len(centers), "shape": 3 * shape_loss / len(centers)}

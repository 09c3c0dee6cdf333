"""Cheap changes that make one rendered image serve many times, and heatmap targets."""

import cv2
import numpy as np
from cv2.typing import MatLike

from renderer.sampling import Sampler


def reorient_image(image: MatLike, sampler: Sampler) -> tuple[MatLike, MatLike]:
    """Apply one of the 8 symmetries of a square. Also return its 2 x 2 matrix about the center."""
    matrix = np.eye(2)
    if sampler.sample_flag(0.5):
        image, matrix = cv2.transpose(image), matrix[::-1]
    if sampler.sample_flag(0.5):
        image, matrix = cv2.flip(image, 1), np.diag([-1, 1]) @ matrix
    if sampler.sample_flag(0.5):
        image, matrix = cv2.flip(image, 0), np.diag([1, -1]) @ matrix
    return image, matrix


def shift_colors(image: MatLike, sampler: Sampler) -> MatLike:
    saturation = sampler.uniform(0.7, 1.2)
    mixing = np.eye(3) * saturation + (1 - saturation) / 3 + sampler.arrays.normal(0, 0.03, (3, 3))
    offset = np.full((3, 1), sampler.uniform(-14, 14))
    return cv2.transform(image, np.hstack([mixing * sampler.uniform(0.85, 1.25), offset]))


def add_density(heatmap: MatLike, point: MatLike, stride: int) -> MatLike:
    """Add a Gaussian with unit mass at point (in input pixels) to heatmap, and return it."""
    column, row = (point + 0.5) / stride - 0.5
    cells = np.arange(heatmap.shape[0], dtype=np.float32)
    variance = 0.55**2
    rows, columns = (np.exp(-((cells - mean) ** 2) / (2 * variance)) for mean in (row, column))
    density = np.outer(rows, columns) / (2 * np.pi * variance)
    heatmap += density
    return density

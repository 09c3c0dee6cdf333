"""Seeded random values, colors and noise."""

import colorsys
import math
import random

import cv2
import numpy as np
from cv2.typing import MatLike

Color = tuple[float, float, float]


class Sampler(random.Random):
    """A scalar generator and an array generator that share one seed."""

    def __init__(self, seed: int) -> None:
        super().__init__(seed)
        self.arrays = np.random.default_rng(seed)

    def sample_flag(self, probability: float) -> bool:
        return self.random() < probability

    def sample_log_uniform(self, low: float, high: float) -> float:
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def sample_direction(self) -> complex:
        angle = self.uniform(0, math.tau)
        return complex(math.cos(angle), math.sin(angle))

    def sample_offset(self, sigma: float) -> complex:
        return complex(self.gauss(0, sigma), self.gauss(0, sigma))

    def sample_gray(self, low: float, high: float) -> Color:
        level = self.uniform(low, high)
        return self.jitter_color((level, level, level), 3)

    def sample_vivid_color(self) -> Color:
        hue = self.choice([0.0, 0.03, 0.08, 0.17, 0.22, 0.6, 0.9, self.random(), self.random()])
        return colorsys.hsv_to_rgb(hue, self.uniform(0.6, 1), self.uniform(150, 255))

    def jitter_color(self, color: Color, sigma: float) -> Color:
        red, green, blue = (min(255.0, max(0.0, self.gauss(level, sigma))) for level in color)
        return red, green, blue

    def sample_noise(self, size: int, column_count: int, row_count: int) -> MatLike:
        """Return smooth size x size noise with about unit variance."""
        shape = (max(2, row_count), max(2, column_count))
        grid = self.arrays.standard_normal(shape, dtype=np.float32)
        return cv2.resize(grid, (size, size), interpolation=cv2.INTER_CUBIC)


def mix_colors(first: Color, second: Color, weight: float) -> Color:
    red, green, blue = (a + (b - a) * weight for a, b in zip(first, second, strict=True))
    return red, green, blue


def scale_color(color: Color, gain: float) -> Color:
    return color[0] * gain, color[1] * gain, color[2] * gain

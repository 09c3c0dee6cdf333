"""Holes, tears, pen marks and creases in the paper."""

import cmath
import math

import cv2
import numpy as np

from .canvas import Canvas
from .sampling import Color, Sampler, mix_colors, scale_color

FIBER: Color = (235, 230, 222)


class PaperWear:
    """Draws damage on canvas and records its depth, which apply_relief turns into shading."""

    def __init__(self, canvas: Canvas, butt_color: Color, sampler: Sampler) -> None:
        self.canvas = canvas
        self.sampler = sampler
        self.butt_color = butt_color
        self.depth = canvas.create_layer(1)
        self.open_probability = sampler.uniform(0.1, 0.9)
        self.fiber_probability = sampler.uniform(0.1, 1)
        self.roughness = sampler.uniform(0.15, 0.55)
        self.max_crack_count = sampler.choice([1, 2, 5])

    def sample_outline(self, center: complex, radius: float, roughness: float) -> list[complex]:
        rotation = self.sampler.sample_direction()
        stretch = 1 + self.sampler.random() * roughness * 2
        outline = []
        for index in range(9):
            length = radius * (1 + self.sampler.uniform(-roughness, roughness))
            point = cmath.rect(length, index * math.tau / 9)
            outline.append(center + complex(point.real * stretch, point.imag) * rotation)
        return outline

    def sample_interior_color(self) -> Color:
        return scale_color(self.butt_color, self.sampler.uniform(0.1, 0.7))

    def draw_crack(self, start: complex, length: float, color: Color, width: float) -> None:
        step = self.sampler.sample_direction() * length / 3
        path = [start]
        for _ in range(3):
            path.append(path[-1] + step + self.sampler.sample_offset(length / 8))
        self.canvas.draw_path(path, color, width)
        self.depth.draw_path(path, (self.sampler.uniform(30, 120),), width * 2)

    def draw_hole(self, center: complex, radius: float) -> None:
        if not self.canvas.contains_point(center):
            return
        sampler = self.sampler
        paper = self.canvas.read_color(center)
        fiber = mix_colors(paper, FIBER, sampler.uniform(0.25, 0.9))
        outline = self.sample_outline(center, radius, sampler.uniform(0.03, self.roughness))
        self.depth.draw_circle(
            center, radius * sampler.uniform(0.9, 1.7), (sampler.uniform(40, 255),)
        )
        if sampler.sample_flag(self.open_probability):
            self.canvas.fill_polygon(outline, self.sample_interior_color())
        else:
            self.canvas.fill_polygon(outline, scale_color(paper, sampler.uniform(0.65, 1)))
            slit_center = center + sampler.sample_offset(radius * 0.3)
            slit = self.sample_outline(slit_center, radius * sampler.uniform(0.1, 0.5), 0.7)
            self.canvas.fill_polygon(slit, scale_color(paper, sampler.uniform(0.05, 0.6)))
        if sampler.sample_flag(self.fiber_probability):
            self.canvas.draw_path(
                outline[: sampler.randint(2, 7)], fiber, sampler.uniform(0.3, 1.3)
            )
        for _ in range(sampler.randint(-1, self.max_crack_count)):
            color = sampler.choice([fiber, scale_color(paper, sampler.uniform(0.2, 0.7))])
            self.draw_crack(sampler.choice(outline), radius * sampler.uniform(0.7, 3), color, 0.5)

    def draw_gash(self, center: complex, radius: float) -> None:
        sampler = self.sampler
        color = self.sample_interior_color()
        self.canvas.fill_polygon(self.sample_outline(center, radius, 0.7), color)
        self.draw_crack(center, sampler.uniform(5, 22), color, sampler.uniform(0.4, 2))
        flap = self.sample_outline(center + sampler.sample_offset(6), sampler.uniform(3, 9), 0.5)
        self.depth.fill_polygon(flap, (sampler.uniform(20, 160),))

    def draw_torn_area(self, center: complex, spread: float) -> None:
        """Draw the shredded paper that many arrows leave in one area."""
        sampler = self.sampler
        for _ in range(sampler.randint(3, 28)):
            self.draw_gash(center + sampler.sample_offset(spread), sampler.sample_log_uniform(1, 6))

    def draw_pen_mark(self, hole: complex) -> None:
        direction = self.sampler.sample_direction()
        path = [hole + direction * 3, hole + direction * self.sampler.uniform(7, 16)]
        self.canvas.draw_path(path, self.sampler.jitter_color((40, 40, 70), 15), 0.5)

    def apply_relief(self) -> None:
        sampler, canvas = self.sampler, self.canvas
        for _ in range(sampler.choice([0, 0, 1, 4])):
            crease = [canvas.sample_point(sampler), canvas.sample_point(sampler)]
            self.depth.draw_path(crease, (sampler.uniform(10, 60),), sampler.uniform(1, 8))
        sigma = max(0.5, sampler.uniform(0.6, 1.4) * canvas.scale)
        height = cv2.GaussianBlur(self.depth.pixels.astype(np.float32), (0, 0), sigma)
        cell_count = min(40, int(canvas.extent / sampler.uniform(12, 60)))
        wrinkles = sampler.sample_noise(
            canvas.size, cell_count, cell_count // sampler.randint(1, 3)
        )
        height = cv2.scaleAdd(wrinkles, sampler.uniform(20, 260), height)
        if sampler.sample_flag(0.18):
            # The absolute value of smooth noise has sharp ridges, as crumpled paper does.
            folds = sampler.sample_noise(canvas.size, sampler.randint(2, 7), sampler.randint(2, 7))
            height = cv2.scaleAdd(np.abs(folds), sampler.uniform(600, 3500), height)
        light = sampler.sample_direction() * sampler.uniform(0.3, 1.7) * sigma / 700
        kernel = np.array([[0, -light.imag, 0], [-light.real, 0, light.real], [0, light.imag, 0]])
        canvas.apply_gain(np.maximum(cv2.filter2D(height, -1, kernel, delta=1), 0.35))

"""The target butt and the surroundings behind it."""

import string

import cv2
import numpy as np

from .canvas import Canvas, list_corners
from .sampling import Color, Sampler

STRAW: Color = (175, 145, 90)


def draw_butt(canvas: Canvas, sampler: Sampler) -> Color:
    """Fill canvas with layered foam, straw or cloth, and return the base color."""
    base = sampler.choices(
        [
            sampler.sample_gray(18, 70),
            sampler.jitter_color(STRAW, 15),
            sampler.sample_gray(90, 220),
        ],
        [65, 17, 18],
    )[0]
    cv2.rectangle(canvas.pixels, (0, 0), (canvas.size, canvas.size), base, cv2.FILLED)
    for _ in range(sampler.choice([0, 0, 2, 6])):
        color = sampler.choice([sampler.sample_vivid_color(), sampler.sample_gray(15, 190)])
        half_size = complex(sampler.uniform(4, 70), canvas.extent)
        canvas.fill_polygon(list_corners(canvas.sample_point(sampler), half_size), color)
    column_count = min(canvas.size, int(canvas.extent / sampler.uniform(2, 8)))
    grain = sampler.sample_noise(
        canvas.size, column_count, column_count // sampler.choice([1, 5, 25])
    )
    canvas.apply_gain(1 + grain * sampler.uniform(0.03, 0.25))
    if sampler.sample_flag(0.4):
        canvas.pixels = np.ascontiguousarray(cv2.transpose(canvas.pixels))
    return base


def draw_clutter(canvas: Canvas, sampler: Sampler, shape_count: int) -> None:
    """Draw boxes, bars, disks and lettering that the locator must not take for a face."""
    for _ in range(shape_count):
        color = sampler.choice([sampler.sample_vivid_color(), sampler.sample_gray(5, 255)])
        point = canvas.sample_point(sampler)
        size = canvas.extent * sampler.sample_log_uniform(0.01, 0.25)
        shape = sampler.choice(["box", "bar", "disk", "text"])
        if shape == "box":
            corners = list_corners(point, sampler.sample_offset(size), sampler.sample_direction())
            canvas.fill_polygon(corners, color)
        elif shape == "bar":
            canvas.draw_path([point, canvas.sample_point(sampler)], color, size / 5)
        elif shape == "disk":
            canvas.draw_circle(point, size / 2, color)
        else:
            canvas.draw_text(
                "".join(sampler.choices(string.ascii_uppercase, k=4)), point, size / 2, color
            )

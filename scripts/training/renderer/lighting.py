"""Shadows, the color of the light, and what a phone camera does to the image."""

import cv2
import numpy as np
from cv2.typing import MatLike

from .arrows import Arrow, Viewpoint
from .canvas import Canvas, list_corners
from .sampling import Sampler

# Channel gains of neutral light, a warm hall, open shade and dusk.
ILLUMINANTS = ((1, 1, 1), (1, 0.9, 0.72), (0.86, 0.92, 1.05), (0.5, 0.58, 1))
ILLUMINANT_WEIGHTS = (64, 15, 14, 7)


def cast_shadows(canvas: Canvas, arrows: list[Arrow], sampler: Sampler) -> None:
    """Darken canvas under one hard sun or several soft hall lamps."""
    is_sunny = sampler.sample_flag(0.25)
    mask = canvas.create_layer(1)
    direction = sampler.sample_direction()
    for _ in range(1 if is_sunny else sampler.randint(1, 4)):
        slope = (direction + sampler.sample_offset(0.5)) * sampler.sample_log_uniform(0.3, 2.5)
        lamp = Viewpoint(slope * 20_000, 20_000)
        level = (255 if is_sunny else sampler.uniform(100, 255),)
        for arrow in arrows:
            mask.draw_path(
                [arrow.tip, arrow.project_axis(lamp, arrow.length)], level, 2 * arrow.style.radius
            )
            for vane in arrow.project_vanes(lamp) if is_sunny else []:
                mask.fill_polygon(vane, level)
    if sampler.sample_flag(0.15):
        half_size = sampler.sample_offset(canvas.extent / 3)
        corners = list_corners(canvas.sample_point(sampler), half_size, sampler.sample_direction())
        mask.fill_polygon(corners, (255,))
    penumbra = sampler.uniform(0.5, 1.8) if is_sunny else sampler.uniform(1.2, 4)
    strength = sampler.uniform(0.25, 0.68) if is_sunny else sampler.uniform(0.03, 0.35)
    shadow = cv2.GaussianBlur(mask.pixels, (0, 0), max(0.3, penumbra * canvas.scale))
    canvas.apply_gain(1 - shadow.astype(np.float32) * (strength / 255))


def simulate_camera(pixels: MatLike, sampler: Sampler) -> MatLike:
    """Apply uneven light, glare, overexposure, blur, noise and sharpening to a square image."""
    size = pixels.shape[0]
    exposure = (
        sampler.uniform(0.45, 0.85) if sampler.sample_flag(0.2) else sampler.uniform(0.85, 1.1)
    )
    falloff = exposure * (1 + sampler.sample_noise(size, 3, 3) * sampler.uniform(0, 0.1))
    illuminant = sampler.choices(ILLUMINANTS, ILLUMINANT_WEIGHTS)[0]
    image = cv2.multiply(
        pixels, cv2.merge([falloff * gain for gain in illuminant]), dtype=cv2.CV_32F
    )
    if sampler.sample_flag(0.2):
        glare = np.maximum(sampler.sample_noise(size, 3, 3), 0) * sampler.uniform(5, 35)
        image = cv2.add(image, cv2.merge([glare] * 3))
    if sampler.sample_flag(0.05):
        image = image * sampler.uniform(1, 1.3) + sampler.uniform(20, 70)
    if sampler.sample_flag(0.6):
        max_sigma = 2.4 if sampler.sample_flag(0.2) else 1.2
        sigma_x, sigma_y = (sampler.sample_log_uniform(max_sigma / 4, max_sigma) for _ in range(2))
        image = cv2.GaussianBlur(image, (0, 0), sigmaX=sigma_x, sigmaY=sigma_y)
    grain_count = int(size * sampler.uniform(0.5, 1))
    noise = sampler.sample_noise(size, grain_count, grain_count) * sampler.sample_log_uniform(
        0.6, 5
    )
    image = cv2.add(image, cv2.merge([noise] * 3))
    sharpening = sampler.choice([0, 1, 1]) * sampler.uniform(0, 1.1)
    blurred = cv2.GaussianBlur(image, (0, 0), sampler.uniform(0.8, 2))
    return cv2.addWeighted(image, 1 + sharpening, blurred, -sharpening, 0, dtype=cv2.CV_8U)

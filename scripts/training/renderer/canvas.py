"""Anti-aliased drawing on the target plane. A point is a complex number in millimeters, y down."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from .sampling import Color, Sampler

FRACTION_BITS = 4
FIXED_POINT_SCALE = 1 << FRACTION_BITS


@dataclass
class Canvas:
    """A square image whose first pixel is centered on origin. scale is in pixels per millimeter."""

    pixels: MatLike
    origin: complex
    scale: float

    @property
    def size(self) -> int:
        return int(self.pixels.shape[0])

    @property
    def extent(self) -> float:
        return self.size / self.scale

    @property
    def center(self) -> complex:
        return self.origin + (1 + 1j) * self.extent / 2

    def create_layer(self, channel_count: int) -> "Canvas":
        pixels = np.zeros((self.size, self.size, channel_count), np.uint8)
        return Canvas(pixels, self.origin, self.scale)

    def to_pixel(self, point: complex) -> complex:
        return (point - self.origin) * self.scale

    def contains_point(self, point: complex) -> bool:
        pixel = self.to_pixel(point)
        return 0 <= pixel.real < self.size and 0 <= pixel.imag < self.size

    def sample_point(self, sampler: Sampler) -> complex:
        return self.origin + complex(sampler.random(), sampler.random()) * self.extent

    def read_color(self, point: complex) -> Color:
        pixel = self.to_pixel(point)
        red, green, blue = self.pixels[int(pixel.imag), int(pixel.real)].tolist()
        return red, green, blue

    def to_fixed_point(self, points: Iterable[complex]) -> MatLike:
        scaled = [self.to_pixel(point) * FIXED_POINT_SCALE for point in points]
        return np.array([(point.real, point.imag) for point in scaled], np.int32)

    def fill_polygon(self, points: Iterable[complex], color: Sequence[float]) -> None:
        cv2.fillPoly(self.pixels, [self.to_fixed_point(points)], color, cv2.LINE_AA, FRACTION_BITS)

    def draw_path(self, points: Iterable[complex], color: Sequence[float], width: float) -> None:
        thickness = max(1, round(width * self.scale))
        path = [self.to_fixed_point(points)]
        cv2.polylines(self.pixels, path, False, color, thickness, cv2.LINE_AA, FRACTION_BITS)

    def draw_circle(
        self, center: complex, radius: float, color: Sequence[float], width: float | None = None
    ) -> None:
        """Draw an outline of the given width, or a disk when width is None."""
        cv2.circle(
            self.pixels,
            self.to_fixed_point([center])[0].tolist(),
            round(radius * self.scale * FIXED_POINT_SCALE),
            color,
            cv2.FILLED if width is None else max(1, round(width * self.scale)),
            cv2.LINE_AA,
            FRACTION_BITS,
        )

    def draw_text(self, text: str, point: complex, height: float, color: Color) -> None:
        pixel = self.to_pixel(point)
        font_scale = height * self.scale / 22
        position = (int(pixel.real), int(pixel.imag))
        thickness = max(1, round(font_scale * 2))
        font = cv2.FONT_HERSHEY_SIMPLEX
        cv2.putText(self.pixels, text, position, font, font_scale, color, thickness, cv2.LINE_AA)

    def apply_gain(self, gain: MatLike) -> None:
        """Multiply each pixel by gain (0 to 2), in 8-bit arithmetic for speed."""
        levels = cv2.convertScaleAbs(gain, alpha=128)
        self.pixels = cv2.multiply(self.pixels, cv2.merge([levels] * 3), scale=1 / 128)


def list_corners(center: complex, half_size: complex, rotation: complex = 1) -> list[complex]:
    offsets = [half_size, half_size.conjugate(), -half_size, -half_size.conjugate()]
    return [center + offset * rotation for offset in offsets]

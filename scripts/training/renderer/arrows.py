"""Arrow geometry in 3D and its projection onto the target plane."""

import cmath
import math
from dataclasses import dataclass

from .sampling import Color, Sampler, scale_color

# (position along the vane, height), both as fractions.
VANE_PROFILES = (
    ((0, 0), (0.2, 0.42), (0.45, 0.8), (0.7, 1), (0.87, 0.9), (0.97, 0.5), (1, 0)),
    ((0, 0), (0.25, 0.5), (0.6, 0.88), (0.95, 1), (0.9, 0.5), (1, 0)),
)
NOCK_LENGTH = 20


@dataclass(frozen=True)
class Viewpoint:
    """A camera or a lamp at distance millimeters in front of position."""

    position: complex
    distance: float

    def get_magnification(self, height: float) -> float:
        return self.distance / max(self.distance - height, self.distance / 8)

    def project_point(self, point: complex, height: float) -> complex:
        return self.position + (point - self.position) * self.get_magnification(height)


@dataclass(frozen=True)
class ArrowStyle:
    radius: float
    color: Color
    gloss: float
    highlight: float
    label_color: Color
    label_start: float
    label_length: float
    wrap_color: Color
    wrap_length: float
    vane_colors: tuple[Color, Color, Color]
    vane_profile: tuple[tuple[float, float], ...]
    vane_length: float
    vane_height: float
    nock_color: Color
    length: float


@dataclass(frozen=True)
class Arrow:
    """tilt is the sideways travel of the shaft per millimeter of height above the paper."""

    tip: complex
    tilt: complex
    length: float
    roll: complex
    style: ArrowStyle

    def project_axis(self, viewpoint: Viewpoint, height: float) -> complex:
        return viewpoint.project_point(self.tip + self.tilt * height, height)

    def project_vanes(self, viewpoint: Viewpoint) -> list[list[complex]]:
        style = self.style
        start = self.length - NOCK_LENGTH - 18 - style.vane_length
        vanes = []
        for index in range(3):
            outline = []
            for along, across in style.vane_profile:
                height = start + along * style.vane_length
                reach = style.radius + across * style.vane_height
                offset = self.roll * cmath.rect(reach, index * math.tau / 3 + along * 0.25)
                outline.append(
                    viewpoint.project_point(self.tip + self.tilt * height + offset, height)
                )
            vanes.append(outline)
        return vanes


def sample_arrow_style(sampler: Sampler) -> ArrowStyle:
    carbon = sampler.sample_gray(6, 50)
    aluminum = sampler.sample_gray(70, 200)
    anodized = scale_color(sampler.sample_vivid_color(), sampler.uniform(0.35, 1))
    wood = sampler.jitter_color((180, 135, 80), 14)
    trim_colors = [sampler.sample_vivid_color() for _ in range(5)]
    trim_colors += [sampler.sample_gray(190, 250), sampler.sample_gray(10, 60)]
    hen_color = sampler.choice(trim_colors)
    return ArrowStyle(
        radius=sampler.triangular(2, 4.8, 2.9),
        color=sampler.choices([carbon, aluminum, anodized, wood], [58, 20, 15, 7])[0],
        gloss=sampler.uniform(0.15, 1.25),
        highlight=sampler.choice([0, 15, 40, 120]) * sampler.random(),
        label_color=sampler.choice([sampler.sample_gray(150, 250)] * 2 + trim_colors[:1]),
        label_start=sampler.uniform(40, 380),
        label_length=sampler.choice([0, 1, 1]) * sampler.uniform(40, 190),
        wrap_color=sampler.choice(trim_colors),
        wrap_length=sampler.choice([0, 0, 0, 1]) * sampler.uniform(25, 190),
        vane_colors=(hen_color, hen_color, sampler.choice(trim_colors)),
        vane_profile=sampler.choice(VANE_PROFILES),
        vane_length=sampler.sample_log_uniform(35, 105),
        vane_height=sampler.uniform(6, 16),
        nock_color=sampler.choice(trim_colors),
        length=sampler.uniform(420, 700),
    )

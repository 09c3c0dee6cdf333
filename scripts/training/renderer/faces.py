"""Printed target faces. Radii are multiples of the center disk, a fifth of the nominal face."""

import string
from dataclasses import dataclass

from .canvas import Canvas, list_corners
from .sampling import Color, Sampler, mix_colors

# The locator has one heatmap per family, in this order. src/scan/facePattern.ts mirrors it.
FAMILIES = ("gold_on_red", "white_on_dark", "gold_on_black", "black_on_white")

INKS: dict[str, list[Color]] = {
    "gold": [(250, 225, 30), (222, 200, 5), (235, 220, 95), (240, 195, 20)],
    "red": [(237, 41, 57), (205, 50, 50), (235, 100, 110), (230, 45, 15), (220, 25, 70)],
    "blue": [(0, 163, 209), (5, 130, 210), (95, 175, 230), (60, 150, 185), (20, 115, 190)],
    "navy": [(20, 25, 90), (55, 55, 160), (90, 90, 135), (55, 62, 80)],
    "black": [(18, 18, 20), (50, 48, 48), (98, 93, 85), (62, 60, 68)],
    "white": [(250, 250, 250), (212, 210, 205), (235, 226, 205), (215, 218, 232)],
}


@dataclass(frozen=True)
class FaceDesign:
    family: str | None
    nominal_sizes: tuple[float, ...]
    bands: tuple[tuple[float, str], ...]
    lines: tuple[float, ...]
    spots: tuple[complex, ...] = (0j,)


WA_BANDS = ((1.0, "gold"), (2.0, "red"), (3.0, "blue"), (4.0, "black"), (5.0, "white"))
WA_LINES = (0.25, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5)
FIELD_LINES = (0.5, 2, 3, 4)
COLUMN = (-5.5j, 0j, 5.5j)
TRIANGLE = (-2.75 + 1.59j, -3.18j, 2.75 + 1.59j)
QUINCUNX = (-3 - 3j, 3 - 3j, 0j, -3 + 3j, 3 + 3j)
KASUMI_BANDS = tuple(zip((1, 2, 2.83, 3.25, 4.08, 5), ("white", "black") * 3, strict=True))

DESIGNS = {
    "wa_full": FaceDesign("gold_on_red", (400, 600, 600, 800, 1220), WA_BANDS, WA_LINES),
    "wa_six_ring": FaceDesign("gold_on_red", (800,), WA_BANDS[:3], WA_LINES[:7]),
    "wa_triple": FaceDesign(
        "gold_on_red", (400, 600), (*WA_BANDS[:2], (2.5, "blue")), WA_LINES[:6], COLUMN
    ),
    "vegas": FaceDesign(
        "gold_on_red", (400,), (*WA_BANDS[:2], (2.5, "blue")), WA_LINES[:6], TRIANGLE
    ),
    "nfaa_single": FaceDesign("white_on_dark", (400,), ((1, "white"), (5, "navy")), FIELD_LINES),
    "nfaa_five": FaceDesign(
        "white_on_dark", (400,), ((1, "white"), (2, "navy")), (0.5, 1.5), QUINCUNX
    ),
    "hunter": FaceDesign(
        "white_on_dark", (200, 350, 500, 650), ((1, "white"), (5, "black")), (0.5, 3)
    ),
    "wa_field": FaceDesign(
        "gold_on_black", (200, 400, 600, 800), ((1, "gold"), (5, "black")), FIELD_LINES
    ),
    "ifaa_field": FaceDesign(
        "black_on_white",
        (200, 350, 500, 650),
        ((1, "black"), (3, "white"), (5, "black")),
        (0.5, 2, 4),
    ),
    "kasumi": FaceDesign(None, (360,), KASUMI_BANDS, ()),
}
DESIGN_WEIGHTS = (56, 9, 5, 6, 5, 6, 3, 5, 4, 1)


@dataclass(frozen=True)
class Sheet:
    """One printed sheet. unit is the radius of the center disk in millimeters."""

    design: FaceDesign
    unit: float
    center: complex
    rotation: complex
    margin: float
    inks: dict[str, Color]

    @property
    def spot_radius(self) -> float:
        return self.design.bands[-1][0] * self.unit

    @property
    def spot_centers(self) -> list[complex]:
        return [self.center + spot * self.unit * self.rotation for spot in self.design.spots]

    @property
    def half_size(self) -> complex:
        half_width = max(abs(spot.real) for spot in self.design.spots) * self.unit
        half_height = max(abs(spot.imag) for spot in self.design.spots) * self.unit
        return complex(half_width, half_height) + (1 + 1j) * (self.spot_radius + self.margin)


def sample_sheet(sampler: Sampler, design: FaceDesign) -> Sheet:
    inks = {
        name: sampler.jitter_color(
            mix_colors(sampler.choice(colors), sampler.choice(colors), sampler.random()), 3
        )
        for name, colors in INKS.items()
    }
    rotation = complex(1, sampler.gauss(0, 0.04))
    unit = sampler.choice(design.nominal_sizes) / 10
    return Sheet(design, unit, 0j, rotation / abs(rotation), sampler.uniform(5, 35), inks)


def draw_sheet(canvas: Canvas, sheet: Sheet, sampler: Sampler) -> None:
    canvas.fill_polygon(
        list_corners(sheet.center, sheet.half_size, sheet.rotation), sheet.inks["white"]
    )
    draw_corner_details(canvas, sheet, sampler)
    line_width = sampler.sample_log_uniform(0.22, 0.8) * max(1, sheet.unit / 50)
    has_numbers = sampler.sample_flag(0.2)
    for center in sheet.spot_centers:
        for radius, ink in reversed(sheet.design.bands):
            canvas.draw_circle(center, radius * sheet.unit, sheet.inks[ink])
        for index, radius in enumerate(sheet.design.lines):
            ink = next(name for outer, name in sheet.design.bands if radius <= outer)
            line_ink = sheet.inks["white" if ink in ("black", "navy") else "black"]
            coverage = min(1, line_width * canvas.scale * 0.8)
            color = mix_colors(sheet.inks[ink], line_ink, coverage)
            canvas.draw_circle(center, radius * sheet.unit, color, line_width)
            if has_numbers and index > 0:
                position = center + (radius - 0.3) * sheet.unit
                canvas.draw_text(str(11 - index), position, sheet.unit * 0.14, color)
        is_bold = sheet.design.family == "white_on_dark" and sampler.sample_flag(0.7)
        arm = sheet.unit * (0.17 + 0.17j if is_bold else 0.04)
        for offset in (arm, arm * 1j):
            color = sheet.inks["navy" if is_bold else "black"]
            canvas.draw_path([center - offset, center + offset], color, 3 if is_bold else 0.5)
    for _ in range(sampler.choice([0, 0, 8])):
        offset = sampler.sample_direction() * (sheet.half_size.real - sampler.uniform(15, 50))
        draw_pin(canvas, sheet.center + offset, sampler)


def draw_pin(canvas: Canvas, point: complex, sampler: Sampler) -> None:
    color = sampler.choice([sampler.sample_gray(10, 50), sampler.sample_vivid_color()])
    head = point + sampler.sample_offset(12)
    canvas.draw_path([point, head], color, sampler.uniform(10, 22))
    glint = [end + sampler.sample_offset(2) for end in (point, head)]
    canvas.draw_path(glint, sampler.sample_gray(60, 220), 1)


def draw_corner_details(canvas: Canvas, sheet: Sheet, sampler: Sampler) -> None:
    """Draw logos, lettering and pins, none of which is an arrow."""
    inset = sheet.half_size - (1 + 1j) * sampler.uniform(15, 50)
    for corner in list_corners(sheet.center, inset, sheet.rotation):
        if sampler.sample_flag(0.4):
            color = sampler.choice([sheet.inks["black"], sampler.sample_vivid_color()])
            canvas.fill_polygon(list_corners(corner, (1 + 1j) * sampler.uniform(8, 24)), color)
        for _ in range(sampler.randint(0, 3)):
            text = "".join(sampler.choices(string.ascii_uppercase + "|/1", k=sampler.randint(2, 7)))
            color = sheet.inks[sampler.choice(["black", "black", "white"])]
            canvas.draw_text(
                text, corner - 20 + sampler.sample_offset(10), sampler.uniform(4, 18), color
            )
        draw_pin(canvas, corner + sampler.sample_offset(8), sampler)

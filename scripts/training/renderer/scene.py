"""Composes a target, its wear and its arrows as a camera sees them on the target plane."""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np

from .arrows import Arrow, Viewpoint, sample_arrow_style
from .backdrop import draw_butt, draw_clutter
from .canvas import Canvas, list_corners
from .faces import Sheet, draw_sheet
from .lighting import cast_shadows
from .sampling import Color, Sampler
from .shafts import draw_arrows
from .wear import PaperWear

MAX_VIEW_ANGLE = math.radians(60)
SURROUNDINGS_SIZE = 256


@dataclass(frozen=True)
class Scene:
    """sheets[0] is the archer's face; the others are its neighbors on the butt."""

    sheets: list[Sheet]
    arrows: list[Arrow]
    camera: Viewpoint
    hole_count: int


def sample_camera(sampler: Sampler) -> Viewpoint:
    angle = (
        sampler.uniform(0, MAX_VIEW_ANGLE) if sampler.sample_flag(0.4) else sampler.uniform(0, 0.35)
    )
    distance = sampler.sample_log_uniform(800, sampler.choice([1500, 2200, 4000]))
    return Viewpoint(sampler.sample_direction() * distance * math.tan(angle), distance)


def sample_neighbors(sheet: Sheet, sampler: Sampler) -> list[Sheet]:
    pitch = sheet.half_size * 2 + (1 + 1j) * sampler.uniform(5, 120)
    offsets = [pitch.real, -pitch.real, pitch.imag * 1j, -pitch.imag * 1j]
    chosen = sampler.sample(offsets, sampler.choice([0, 0, 0, 1, 2]))
    return [replace(sheet, center=offset + sampler.sample_offset(4)) for offset in chosen]


def sample_arrows(tips: list[complex], sampler: Sampler) -> list[Arrow]:
    """Return an arrow for each of tips that leaves room for the shafts already placed."""
    styles = [sample_arrow_style(sampler) for _ in range(sampler.randint(1, 3))]
    common_tilt = sampler.sample_offset(0.05)
    tilt_sigma = sampler.sample_log_uniform(0.012, 0.1)
    arrows: list[Arrow] = []
    for tip in tips:
        style = sampler.choice(styles)
        if all(abs(tip - other.tip) > style.radius + other.style.radius for other in arrows):
            tilt = common_tilt + sampler.sample_offset(tilt_sigma)
            length = style.length + sampler.uniform(-30, 30)
            arrows.append(Arrow(tip, tilt, length, sampler.sample_direction(), style))
    return arrows


def apply_sag(canvas: Canvas, amplitude: float, sampler: Sampler) -> None:
    """Displace the print by a smooth field of about amplitude millimeters."""
    axis = np.arange(canvas.size, dtype=np.float32)
    shift_x, shift_y = (
        sampler.sample_noise(canvas.size, 4, 4) * amplitude * canvas.scale for _ in range(2)
    )
    canvas.pixels = cv2.remap(
        canvas.pixels,
        shift_x + axis,
        shift_y + axis[:, None],
        cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REPLICATE,
    )


def draw_wear(canvas: Canvas, scene: Scene, butt_color: Color, sampler: Sampler) -> None:
    sheet = scene.sheets[0]
    spot_centers = sheet.spot_centers
    wear = PaperWear(canvas, butt_color, sampler)
    spread = sheet.spot_radius * sampler.uniform(0.15, 0.8)
    hole_radius = sampler.uniform(1.6, 3.8)
    has_pen_marks = sampler.sample_flag(0.08)
    for _ in range(scene.hole_count):
        hole = sampler.choice(spot_centers) + sampler.sample_offset(
            spread * sampler.uniform(0.4, 1.3)
        )
        wear.draw_hole(hole, hole_radius * sampler.uniform(0.55, 1.4))
        if has_pen_marks and sampler.sample_flag(0.4):
            wear.draw_pen_mark(hole)
    if scene.hole_count > 100 and sampler.sample_flag(0.5):
        wear.draw_torn_area(sampler.choice(spot_centers), sheet.unit * sampler.uniform(0.3, 0.8))
    for arrow in scene.arrows:
        if sampler.sample_flag(0.55):
            radius = arrow.style.radius
            wear.draw_hole(
                arrow.tip + sampler.sample_offset(radius * 0.4), radius * sampler.uniform(0.9, 1.6)
            )
        if scene.hole_count > 40 and sampler.sample_flag(0.25):
            wear.draw_gash(arrow.tip + sampler.sample_offset(3), sampler.uniform(2.5, 6))
    wear.apply_relief()


def render_surroundings(canvas: Canvas, sheet: Sheet, butt_color: Color) -> Canvas:
    """Return a coarse view of the plane beyond canvas, for shafts to reflect."""
    extent = canvas.extent + 700
    pixels = np.full((SURROUNDINGS_SIZE, SURROUNDINGS_SIZE, 3), round(butt_color[1]), np.uint8)
    surroundings = Canvas(pixels, canvas.center - (1 + 1j) * extent / 2, SURROUNDINGS_SIZE / extent)
    surroundings.fill_polygon(list_corners(sheet.center, sheet.half_size), sheet.inks["white"])
    for center in sheet.spot_centers:
        for radius, ink in reversed(sheet.design.bands):
            surroundings.draw_circle(center, radius * sheet.unit, sheet.inks[ink])
    surroundings.pixels = cv2.blur(surroundings.pixels, (3, 3))
    return surroundings


def draw_scene(canvas: Canvas, scene: Scene, sampler: Sampler, clutter_count: int = 0) -> None:
    butt_color = draw_butt(canvas, sampler)
    draw_clutter(canvas, sampler, clutter_count)
    for sheet in reversed(scene.sheets):
        draw_sheet(canvas, sheet, sampler)
    apply_sag(canvas, scene.sheets[0].unit * sampler.uniform(0, 0.02), sampler)
    draw_wear(canvas, scene, butt_color, sampler)
    cast_shadows(canvas, scene.arrows, sampler)
    surroundings = render_surroundings(canvas, scene.sheets[0], butt_color)
    draw_arrows(canvas, surroundings, scene.arrows, scene.camera, sampler)

"""Per-pixel shading of shafts, and the vanes and nocks in front of them."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from .arrows import NOCK_LENGTH, Arrow, Viewpoint
from .canvas import Canvas
from .sampling import Sampler, scale_color

NOCK_DISK_COUNT = 10


def sample_reflection(
    surroundings: Canvas, tip: complex, offsets: NDArray[np.complex64], across: MatLike
) -> MatLike:
    """Return the colors that a mirror cylinder at tip shows at the given offsets from it.

    A reflected ray keeps its angle to the axis, so it reaches the paper as far from the tip as
    the direct ray would: opposite it at the shaft's middle (across = 0), beside it at the edges.
    """
    points = tip + offsets * np.exp(2j * np.arccos(across))
    pixels = (points - surroundings.origin) * surroundings.scale
    columns = np.clip(pixels.real + 0.5, 0, surroundings.size - 1).astype(np.intp)
    rows = np.clip(pixels.imag + 0.5, 0, surroundings.size - 1).astype(np.intp)
    return np.asarray(surroundings.pixels[rows, columns], np.float32)


def compute_paint(arrow: Arrow, heights: MatLike, across: MatLike, sampler: Sampler) -> MatLike:
    """Return the diffuse color of the shaft with its lettering, bands, wrap and highlight."""
    style = arrow.style
    label_offsets = heights - (style.label_start + arrow.length - style.length)
    glyphs = sampler.arrays.random((64, 4)) < sampler.uniform(0.3, 1.2)
    if sampler.sample_flag(0.3):
        glyphs[:] = glyphs[:, :1]
    glyph_rows = (label_offsets / sampler.uniform(3, 12)).astype(np.intp) % 64
    is_inked = glyphs[glyph_rows, ((across + 1) * 1.99).astype(np.intp)]
    is_inked &= (label_offsets > 0) & (label_offsets < style.label_length)
    paint = np.where(is_inked[:, None], style.label_color, style.color)
    paint[heights > arrow.length - style.wrap_length] = style.wrap_color
    lit_side = sampler.uniform(-0.7, 0.7)
    diffuse = 1.05 - 0.25 * (across - lit_side) ** 2
    highlight = style.highlight * np.exp(-((across - lit_side) ** 2) * 10)
    return np.asarray(paint * diffuse[:, None] + highlight[:, None], np.float32)


def draw_shaft(
    canvas: Canvas, surroundings: Canvas, arrow: Arrow, camera: Viewpoint, sampler: Sampler
) -> None:
    style = arrow.style
    top = arrow.length - NOCK_LENGTH
    axis = arrow.project_axis(camera, top) - arrow.tip + 1e-3
    magnification = camera.get_magnification(top)
    mask = canvas.create_layer(1)
    mask.draw_path(
        [arrow.tip, arrow.tip + axis], (255,), 2 * style.radius * magnification + 3 / canvas.scale
    )
    if cv2.countNonZero(mask.pixels) == 0:
        return
    columns, rows = cv2.findNonZero(mask.pixels).reshape(-1, 2).T
    offsets = ((columns + 1j * rows) / canvas.scale + canvas.origin - arrow.tip).astype(
        np.complex64
    )
    local = offsets * (abs(axis) / axis)
    along = np.clip(local.real / abs(axis), 0, 1)
    scales = 1 + along * (magnification - 1)
    radii = style.radius * scales
    coverage = np.clip((radii - np.abs(local - along * abs(axis))) * canvas.scale + 0.5, 0, 1)
    across = np.clip(local.imag / radii, -1, 1)
    heights = camera.distance * (1 - 1 / scales)

    # Schlick's approximation: a shaft seen almost along its axis is close to a mirror.
    slope = abs((camera.position - arrow.tip) / camera.distance - arrow.tilt)
    incidence = slope / (1 + slope**2) ** 0.5 * np.sqrt(1 - across**2 * 0.8)
    reflectance = np.clip(style.gloss * (0.08 + 0.92 * (1 - incidence) ** 5), 0, 0.8)[:, None]
    reflection = sample_reflection(
        surroundings, arrow.tip, offsets, across * sampler.uniform(0.5, 1)
    )
    color = (
        compute_paint(arrow, heights, across, sampler) * (1 - reflectance)
        + reflection * reflectance
    )
    occlusion = sampler.uniform(0, 0.8) * np.exp(-np.abs(local + style.radius) / (style.radius * 2))
    color *= (1 - occlusion)[:, None]
    behind = canvas.pixels[rows, columns]
    canvas.pixels[rows, columns] = np.clip(behind + (color - behind) * coverage[:, None], 0, 255)


def draw_nock(layer: Canvas, arrow: Arrow, camera: Viewpoint, sampler: Sampler) -> None:
    """Draw a stack of disks: an optional bushing, the body, then the two prongs."""
    style = arrow.style
    bushing_color = sampler.choice([style.nock_color, sampler.sample_gray(120, 250)])
    for step in range(NOCK_DISK_COUNT):
        height = arrow.length - NOCK_LENGTH * (1 - step / (NOCK_DISK_COUNT - 1))
        center = arrow.project_axis(camera, height)
        radius = style.radius * camera.get_magnification(height) * sampler.uniform(0.95, 1.15)
        paint = bushing_color if step == 0 else style.nock_color
        color = (*scale_color(paint, sampler.uniform(0.7, 1.1)), 255)
        if step < NOCK_DISK_COUNT / 2:
            layer.draw_circle(center, radius, color)
        else:
            layer.draw_circle(center + arrow.roll * radius * 0.65, radius * 0.4, color)
            layer.draw_circle(center - arrow.roll * radius * 0.65, radius * 0.4, color)


def draw_fletching(layer: Canvas, arrow: Arrow, camera: Viewpoint, sampler: Sampler) -> None:
    style = arrow.style
    for outline, color in zip(arrow.project_vanes(camera), style.vane_colors, strict=True):
        layer.fill_polygon(outline, (*scale_color(color, sampler.uniform(0.65, 1.05)), 255))
        layer.draw_path(outline, (*scale_color(color, sampler.uniform(0.7, 1.1)), 255), 1.2)
    draw_nock(layer, arrow, camera, sampler)


def draw_arrows(
    canvas: Canvas, surroundings: Canvas, arrows: list[Arrow], camera: Viewpoint, sampler: Sampler
) -> None:
    layer = canvas.create_layer(4)
    for arrow in sorted(arrows, key=lambda arrow: -abs(arrow.tip - camera.position)):
        draw_shaft(canvas, surroundings, arrow, camera, sampler)
        draw_fletching(layer, arrow, camera, sampler)
    # The camera focuses on the paper, so the fletching is out of focus.
    defocus = max(0.3, sampler.sample_log_uniform(0.3, 2) * canvas.scale * 1000 / camera.distance)
    *colors, alpha = cv2.split(cv2.GaussianBlur(layer.pixels, (0, 0), defocus))
    canvas.apply_gain(1 - alpha.astype(np.float32) / 255)
    canvas.pixels = cv2.add(canvas.pixels, cv2.merge(colors))

"""Training samples for the arrow detector: parts of a perspective-corrected face."""

import cv2
import numpy as np
from cv2.typing import MatLike

from .arrows import Arrow, Viewpoint
from .canvas import Canvas, list_corners
from .faces import DESIGN_WEIGHTS, DESIGNS, sample_sheet
from .lighting import simulate_camera
from .sampling import Sampler
from .scene import Scene, draw_scene, sample_arrows, sample_camera, sample_neighbors

TILE_SIZE = 208
TYPICAL_ARROW_LENGTH = 550


def sample_tips(canvas: Canvas, camera: Viewpoint, sampler: Sampler) -> list[complex]:
    """Return scattered tips, some outside canvas, and often a tight group of up to 12."""
    tips = [canvas.sample_point(sampler) for _ in range(sampler.randint(1, 7))]
    # These arrows have their nocks in view, which must not be taken for tips.
    for _ in range(sampler.randint(1, 3)):
        offset = canvas.sample_point(sampler) - camera.position
        tips.append(camera.position + offset / camera.get_magnification(TYPICAL_ARROW_LENGTH))
    if sampler.sample_flag(0.5):
        center = canvas.center + sampler.sample_offset(canvas.extent / 6)
        count = sampler.choice([2, 2, 2, 3, 3, 4, 6, 12])
        spread = sampler.uniform(4, 12) * count**0.5
        tips = tips[2:] + [center + sampler.sample_offset(spread) for _ in range(count)]
    return tips


def list_visible_arrows(scene: Scene) -> list[Arrow]:
    """Leave out tips behind vanes, whose labels would teach the detector to mark vanes."""
    vanes = [
        np.array([(point.real, point.imag) for point in vane], np.float32)
        for arrow in scene.arrows
        for vane in arrow.project_vanes(scene.camera)
    ]
    return [
        arrow
        for arrow in scene.arrows
        if all(
            cv2.pointPolygonTest(vane, (arrow.tip.real, arrow.tip.imag), False) < 0
            for vane in vanes
        )
    ]


def render_tile(seed: int) -> tuple[MatLike, list[list[float]]]:
    """Return an image and, for each arrow, [tip x, tip y, nock x, nock y] in pixels."""
    sampler = Sampler(seed)
    sheet = sample_sheet(sampler, sampler.choices(list(DESIGNS.values()), DESIGN_WEIGHTS)[0])
    scale = min(1.1, max(0.6, 255 / sheet.spot_radius)) * sampler.sample_log_uniform(0.68, 1.4)
    center = (
        sampler.choice(sheet.spot_centers)
        + sampler.sample_direction() * sheet.spot_radius * sampler.uniform(0, 0.95) ** 1.3
    )
    size = round(TILE_SIZE * sampler.choice([1.5, 2]))
    origin = center - (1 + 1j) * TILE_SIZE / scale / 2
    canvas = Canvas(np.zeros((size, size, 3), np.uint8), origin, scale * size / TILE_SIZE)
    camera = sample_camera(sampler)
    scene = Scene(
        sheets=[sheet, *sample_neighbors(sheet, sampler)],
        arrows=[]
        if sampler.sample_flag(0.04)
        else sample_arrows(sample_tips(canvas, camera, sampler), sampler),
        camera=camera,
        hole_count=int(sampler.sample_log_uniform(25, 700) * min(1, sheet.spot_radius / 300)),
    )
    draw_scene(canvas, scene, sampler)
    image = simulate_camera(
        cv2.resize(canvas.pixels, (TILE_SIZE, TILE_SIZE), interpolation=cv2.INTER_AREA), sampler
    )
    tile = Canvas(image, origin + (1 + 1j) * (0.5 / scale - 0.5 / canvas.scale), scale)

    arrows = list_visible_arrows(scene)
    # A close-up leaves part of the face outside the photo, which the warp fills with black.
    if sampler.sample_flag(0.08):
        normal = sampler.sample_direction()
        edge = center + normal * tile.extent * sampler.uniform(0.05, 0.4)
        tile.fill_polygon(
            list_corners(edge + normal * tile.extent, (1 + 1j) * tile.extent, normal), (0, 0, 0)
        )
        arrows = [arrow for arrow in arrows if ((arrow.tip - edge) / normal).real < 0]

    labels = []
    for arrow in arrows:
        tip = tile.to_pixel(arrow.tip)
        nock = tile.to_pixel(arrow.project_axis(scene.camera, arrow.length))
        labels.append([tip.real, tip.imag, nock.real, nock.imag])
    return tile.pixels, labels

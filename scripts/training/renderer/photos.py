"""Whole photos in perspective: training samples for the face locator, and test photos."""

import cmath
import math
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from .arrows import Viewpoint
from .backdrop import draw_butt, draw_clutter
from .canvas import Canvas
from .faces import DESIGNS, FAMILIES, sample_sheet
from .lighting import simulate_camera
from .sampling import Sampler
from .scene import Scene, draw_scene, sample_arrows, sample_camera, sample_neighbors

THUMBNAIL_SIZE = 192
THUMBNAIL_DESIGN_WEIGHTS = (34, 11, 8, 9, 8, 9, 6, 7, 8, 0)


@dataclass(frozen=True)
class Framing:
    """The camera looks at aim, turned by roll radians, and sees extent millimeters across."""

    aim: complex
    extent: float
    roll: float


def compute_homography(camera: Viewpoint, framing: Framing, size: int) -> MatLike:
    """Return the matrix from the target plane to the pixels of a square photo."""
    eye = np.array([camera.position.real, camera.position.imag, -camera.distance])
    forward = np.array([framing.aim.real, framing.aim.imag, 0]) - eye
    aim_distance = np.linalg.norm(forward)
    forward /= aim_distance
    right = np.cross([math.sin(framing.roll), math.cos(framing.roll), 0], forward)
    right /= np.linalg.norm(right)
    rotation = np.stack([right, np.cross(forward, right), forward])
    focal_length = aim_distance * size / framing.extent
    intrinsics = np.array([[focal_length, 0, size / 2], [0, focal_length, size / 2], [0, 0, 1]])
    return np.asarray(intrinsics @ np.column_stack([rotation[:, :2], -rotation @ eye]))


def transform_point(homography: MatLike, point: complex) -> complex:
    x, y, weight = homography @ np.array([point.real, point.imag, 1])
    return complex(x / weight, y / weight)


def render_photo(scene: Scene, framing: Framing, size: int, sampler: Sampler) -> MatLike:
    plane_size = round(size * 1.8)
    plane_extent = (
        framing.extent * 1.3 * math.hypot(1, abs(scene.camera.position) / scene.camera.distance)
    )
    origin = framing.aim - (1 + 1j) * plane_extent / 2
    plane = Canvas(
        np.zeros((plane_size, plane_size, 3), np.uint8), origin, plane_size / plane_extent
    )
    draw_scene(plane, scene, sampler, clutter_count=sampler.choice([0, 3, 14]))

    photo = Canvas(np.zeros((size, size, 3), np.uint8), 0j, size / 1000)
    draw_butt(photo, sampler)
    draw_clutter(photo, sampler, 20)
    to_plane = np.array(
        [[1 / plane.scale, 0, origin.real], [0, 1 / plane.scale, origin.imag], [0, 0, 1]]
    )
    matrix = compute_homography(scene.camera, framing, size) @ to_plane
    source = cv2.GaussianBlur(plane.pixels, (3, 3), 0.55)
    cv2.warpPerspective(
        source, matrix, (size, size), photo.pixels, borderMode=cv2.BORDER_TRANSPARENT
    )
    return simulate_camera(photo.pixels, sampler)


def render_thumbnail(seed: int) -> tuple[MatLike, list[list[float]]]:
    """Return an image and, for each spot, [family index, x, y, *Jacobian of its center disk]."""
    sampler = Sampler(seed)
    sheet = sample_sheet(
        sampler, sampler.choices(list(DESIGNS.values()), THUMBNAIL_DESIGN_WEIGHTS)[0]
    )
    spread = sheet.spot_radius * sampler.uniform(0.08, 0.5)
    tips = [
        sampler.choice(sheet.spot_centers) + sampler.sample_offset(spread)
        for _ in range(sampler.choice([0, 3, 3, 6, 12]))
    ]
    scene = Scene(
        [sheet, *sample_neighbors(sheet, sampler)],
        sample_arrows(tips, sampler),
        sample_camera(sampler),
        sampler.choice([0, 10, 30, 101]),
    )
    extent = sheet.unit * THUMBNAIL_SIZE / sampler.sample_log_uniform(3, 55)
    aim = sampler.choice(sheet.spot_centers) + cmath.rect(
        extent * 0.4 * sampler.random(), sampler.uniform(0, math.tau)
    )
    framing = Framing(aim, extent, sampler.gauss(0, 0.2))
    image = render_photo(scene, framing, THUMBNAIL_SIZE, sampler)

    homography = compute_homography(scene.camera, framing, THUMBNAIL_SIZE)
    labels = []
    for spot in (center for each in scene.sheets for center in each.spot_centers):
        center = transform_point(homography, spot)
        across, down = (
            (transform_point(homography, spot + step) - center) * sheet.unit for step in (1, 1j)
        )
        family_index = FAMILIES.index(sheet.design.family)
        labels.append(
            [family_index, center.real, center.imag, across.real, down.real, across.imag, down.imag]
        )
    return image, labels

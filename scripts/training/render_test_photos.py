"""Render the photos that the app's tests and benchmark scan, with their labels.json."""

import argparse
import json
from dataclasses import dataclass, replace
from pathlib import Path

from renderer.arrows import Arrow, Viewpoint, sample_arrow_style
from renderer.faces import DESIGNS, sample_sheet
from renderer.photos import Framing, compute_homography, render_photo, transform_point
from renderer.sampling import Sampler
from renderer.scene import Scene
from shards import encode_image

PHOTO_SIZE = 1200
# Far above the seeds of any training run.
FIRST_SEED = 900_000_006
CAMERA = Viewpoint(520 - 260j, 1400)


@dataclass(frozen=True)
class TestPhoto:
    """arrows maps each tip, in millimeters from the sheet's center with y down, to its score."""

    name: str
    face_code: str
    design_name: str
    nominal_size: float
    arrows: dict[complex, int]


PHOTOS = (
    TestPhoto(
        "wa60",
        "wa60",
        "wa_full",
        600,
        {4 - 3j: 10, -33 - 33j: 9, 44 + 18j: 9, 30 + 70j: 8, 5 - 108j: 7, 40 + 163j: 5},
    ),
    TestPhoto("empty", "wa60", "wa_full", 600, {}),
    TestPhoto(
        "six-ring", "wa80_6ring", "wa_six_ring", 800, {-22 - 22j: 10, 30 + 55j: 9, -90 - 110j: 7}
    ),
    TestPhoto("triple", "wa40_triple", "wa_triple", 400, {-32 - 220j: 9, 3 + 2j: 10, 52 + 220j: 8}),
    TestPhoto("vegas", "vegas3spot", "vegas", 400, {-110 + 95j: 9, 2 - 125j: 10, 110 + 11j: 8}),
    TestPhoto(
        "nfaa5",
        "nfaa5",
        "nfaa_five",
        400,
        {-120 - 150j: 5, 125 - 150j: 5, -30 + 8j: 5, -90 + 125j: 5, 125 + 150j: 5},
    ),
    TestPhoto(
        "field",
        "wa_field60",
        "wa_field",
        600,
        {8 - 10j: 6, -20 + 42j: 5, 15 - 44j: 5},
    ),
)


def write_photo(photo: TestPhoto, seed: int, output_directory: Path) -> dict[str, object]:
    sampler = Sampler(seed)
    sheet = sample_sheet(sampler, DESIGNS[photo.design_name])
    sheet = replace(sheet, unit=photo.nominal_size / 10, rotation=1)
    # Plain, parallel shafts: the tests check the pipeline, and accuracy is measured elsewhere.
    style = replace(
        sample_arrow_style(sampler), color=(28, 28, 30), gloss=0.4, radius=2.75, label_length=0
    )
    shafts = [
        Arrow(tip, 0j, style.length, sampler.sample_direction(), style) for tip in photo.arrows
    ]
    scene = Scene([sheet], shafts, CAMERA, hole_count=25)
    framing = Framing(aim=20j, extent=abs(sheet.half_size) * 2.2, roll=0)
    image = render_photo(scene, framing, PHOTO_SIZE, sampler)
    file_name = f"{photo.name}.jpg"
    (output_directory / file_name).write_bytes(encode_image(image, 60))

    homography = compute_homography(CAMERA, framing, PHOTO_SIZE)
    arrows = []
    for tip, score in photo.arrows.items():
        pixel = transform_point(homography, tip) + (0.5 + 0.5j)
        arrows.append({"x": round(pixel.real, 1), "y": round(pixel.imag, 1), "score": score})
    return {"file": file_name, "face": photo.face_code, "arrows": arrows}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory: Path = parser.parse_args().output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    labels = [
        write_photo(photo, FIRST_SEED + index, output_directory)
        for index, photo in enumerate(PHOTOS)
    ]
    (output_directory / "labels.json").write_text(json.dumps({"photos": labels}, indent=2) + "\n")


if __name__ == "__main__":
    main()

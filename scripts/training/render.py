"""Render training samples to a directory. The same seed always gives the same sample."""

import argparse
import random
from pathlib import Path

import cv2

from renderer.photos import render_thumbnail
from renderer.tiles import render_tile
from shards import encode_image, write_shard

RENDERERS = {"detector": render_tile, "locator": render_thumbnail}
SHARD_SIZE = 500


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", choices=RENDERERS)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--count", type=int, default=20_000)
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    end_seed = arguments.first_seed + arguments.count
    for first_seed in range(arguments.first_seed, end_seed, SHARD_SIZE):
        samples = []
        for seed in range(first_seed, min(first_seed + SHARD_SIZE, end_seed)):
            image, labels = RENDERERS[arguments.model](seed)
            samples.append((encode_image(image, random.Random(seed).randint(65, 96)), labels))
        write_shard(arguments.output_directory / f"{first_seed:08}.shard", samples)


if __name__ == "__main__":
    main()

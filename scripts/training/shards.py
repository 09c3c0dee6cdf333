"""Rendered samples on disk: JPEG images with their labels, many to a file."""

import pickle
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

Labels = list[list[float]]
Sample = tuple[bytes, Labels]


def encode_image(image: MatLike, quality: int) -> bytes:
    options = [cv2.IMWRITE_JPEG_QUALITY, quality]
    return cv2.imencode(".jpg", cv2.cvtColor(image, cv2.COLOR_RGB2BGR), options)[1].tobytes()


def decode_image(jpeg: bytes) -> MatLike:
    return np.asarray(cv2.imdecode(np.frombuffer(jpeg, np.uint8), cv2.IMREAD_COLOR_RGB))


def write_shard(path: Path, samples: list[Sample]) -> None:
    """Write atomically, since a training run may be reading the directory."""
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(pickle.dumps(samples))
    temporary_path.replace(path)


def read_shards(directory: Path) -> list[Sample]:
    paths = sorted(directory.glob("*.shard"))
    if not paths:
        raise FileNotFoundError(f"No .shard files in directory {directory}; run render.py first")
    return [sample for path in paths for sample in pickle.loads(path.read_bytes())]

"""Writes a sheet of synthetic scenes, to see what the detector is trained on."""
import argparse
from itertools import islice

import cv2
import numpy as np

from synth.scenes import scenes


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument('image_file')
    parser.add_argument('--seed', type=int, default=1)
    options = parser.parse_args()
    stream = scenes(options.seed)
    rows = [np.hstack([scene.image for scene in islice(stream, 10)]) for _ in range(7)]
    cv2.imwrite(options.image_file, (np.vstack(rows) * 255).astype(np.uint8))


if __name__ == '__main__':
    main()

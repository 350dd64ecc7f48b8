"""The one source of randomness, so that a seed fixes every scene."""
import math
import random

import numpy as np
from numpy.typing import NDArray

Pixels = NDArray[np.float32]


class Chance(random.Random):
    def __init__(self, seed: int) -> None:
        super().__init__(seed)
        self.arrays = np.random.default_rng(seed)

    def odds(self, probability: float) -> bool:
        return self.random() < probability

    def scale(self, low: float, high: float) -> float:
        """A value whose logarithm is uniform."""
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def noise(self, height: int, width: int) -> Pixels:
        return self.arrays.standard_normal((height, width), dtype=np.float32)

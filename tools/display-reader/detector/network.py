"""A small fully convolutional detector. Sides of its grey input are multiples of 16."""
import torch
from torch import Tensor, nn
from torch.nn import functional

from . import channels


def _layer(inputs: int, outputs: int, stride: int = 1, size: int = 3) -> nn.Sequential:
    return nn.Sequential(nn.Conv2d(inputs, outputs, size, stride, (size - 1) // 2, bias=False),
                         nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


def _doubled(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2.0)


def _local_mean(image: Tensor) -> Tensor:
    coarse = functional.avg_pool2d(functional.avg_pool2d(image, 8), 3, 1, 1,
                                   count_include_pad=False)
    return functional.interpolate(coarse, scale_factor=8.0, mode='bilinear')


def _evenly_lit(image: Tensor) -> Tensor:
    detail = image - _local_mean(image)
    return detail / torch.sqrt(_local_mean(detail * detail) + 1e-4)


class Residual(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.change = nn.Sequential(_layer(width, width), _layer(width, width)[:2])
        nn.init.constant_(self.change[1][1].weight, 0.3)

    def forward(self, features: Tensor) -> Tensor:
        return functional.relu(features + self.change(features), inplace=True)


class Detector(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.strokes = nn.Sequential(_layer(1, 16, 2, 4), _layer(16, 32, 2), _layer(32, 32))
        self.digits = nn.Sequential(_layer(32, 64, 2), Residual(64))
        self.context = nn.Sequential(_layer(64, 96, 2), Residual(96), Residual(96),
                                     _layer(96, 64, size=1))
        self.merge = Residual(64)
        self.narrow = _layer(64, 32, size=1)
        self.refine = _layer(32, 48)
        self.head = nn.Conv2d(48, channels.COUNT, 1)
        # Each coarse cell also speaks directly for its four fine ones.
        self.coarse_head = nn.Conv2d(64, 4 * channels.COUNT, 1, bias=False)
        nn.init.zeros_(self.coarse_head.weight)
        nn.init.zeros_(self.head.bias)
        nn.init.constant_(self.head.bias[channels.CENTRE], -4)

    def forward(self, image: Tensor) -> Tensor:
        strokes = self.strokes(_evenly_lit(image))
        digits = self.digits(strokes)
        merged = self.merge(digits + _doubled(self.context(digits)))
        fine = self.refine(strokes + _doubled(self.narrow(merged)))
        return self.head(fine) + functional.pixel_shuffle(self.coarse_head(merged), 2)

    def inner_filters(self) -> list[Tensor]:
        return [weight for name, weight in self.named_parameters()
                if weight.ndim == 4 and 'head' not in name]

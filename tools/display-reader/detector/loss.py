"""How far the network's maps are from their targets, by subject."""
import torch
from torch import Tensor
from torch.nn import functional

from . import channels, targets

# A missed decimal point changes a reading tenfold, so it costs the most.
FLAG_COSTS = [4, 1.2, 1.2, 0.7]


def _centre_loss(output: Tensor, target: Tensor) -> Tensor:
    """Cross-entropy against the soft peak, with easy cells turned down."""
    logit, wanted = output[..., channels.CENTRE], target[..., channels.CENTRE]
    counted = torch.maximum(1 - target[..., targets.IGNORED], (wanted > 0.25).float())
    error = functional.binary_cross_entropy_with_logits(logit, wanted, reduction='none')
    return (error * (logit.sigmoid() - wanted) ** 2 * counted).sum()


def losses(maps: Tensor, target: Tensor) -> dict[str, Tensor]:
    output = maps.permute(0, 2, 3, 1)
    near = target[..., targets.WEIGHT] > 0
    said, wanted = output[near], target[near]
    weight = wanted[:, targets.WEIGHT]
    total = weight.sum().clamp(min=1)
    is_character = wanted[:, targets.IS_CHARACTER]

    def mean(error: Tensor) -> Tensor:
        return (error * weight).sum() / total

    def distance(channel: int | slice) -> Tensor:
        return (said[:, channel] - wanted[:, channel]).abs()

    flags = functional.binary_cross_entropy_with_logits(
        said[:, channels.FLAGS], wanted[:, channels.FLAGS], reduction='none')
    agreement = (said[:, channels.HEADING] * wanted[:, channels.HEADING]).sum(1)
    return {
        'centre': 1.5 * _centre_loss(output, target) / total,
        'symbol': 1.5 * mean(functional.cross_entropy(
            said[:, channels.FIRST_SYMBOL:], wanted[:, targets.SYMBOL].long(),
            ignore_index=targets.UNKNOWN_SYMBOL, reduction='none')),
        'offset': 0.3 * mean(distance(channels.OFFSET).sum(1)),
        'height': 1.5 * mean(distance(channels.LOG_HEIGHT)),
        'axis': 0.7 * mean(distance(channels.AXIS).sum(1) * is_character),
        'heading': 1.0 * mean(functional.softplus(-agreement) * is_character),
        'flags': 0.6 * mean(flags @ torch.tensor(FLAG_COSTS) * is_character),
    }

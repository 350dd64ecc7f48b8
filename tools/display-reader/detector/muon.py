"""Muon (Jordan and others, 2024): momentum whose updates are made orthogonal.

It reaches a given loss in far fewer steps than Adam, which matters on a processor.
"""
import torch
from torch import Tensor

MOMENTUM = 0.92
WEIGHT_DECAY = 0.06


def _orthogonal(matrix: Tensor) -> Tensor:
    """Five Newton-Schulz steps towards the nearest matrix with orthonormal rows."""
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (2.0315 * gram @ gram - 4.775 * gram) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    def __init__(self, filters: list[Tensor], rate: float) -> None:
        super().__init__(filters, {'lr': rate})

    def step(self) -> None:
        for group in self.param_groups:
            for weight in group['params']:
                velocity = self.state[weight].setdefault('velocity', torch.zeros_like(weight))
                velocity.mul_(MOMENTUM).add_(weight.grad)
                update = _orthogonal((weight.grad + MOMENTUM * velocity).flatten(1))
                weight.data.mul_(1 - group['lr'] * WEIGHT_DECAY)
                weight.data.sub_(update.reshape(weight.shape), alpha=group['lr'])

"""Muon for convolution kernels (Keller Jordan, 2024). torch.optim.Muon accepts only matrices."""

import torch
from torch import Tensor

MOMENTUM = 0.92
WEIGHT_DECAY = 0.03
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (torch.linalg.norm(matrix) + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class KernelOptimizer:
    def __init__(self, kernels: list[Tensor]) -> None:
        self.kernels = kernels
        self.velocities = [torch.zeros_like(kernel) for kernel in kernels]

    @torch.no_grad()
    def apply_gradients(self, learning_rate: float) -> None:
        for kernel, velocity in zip(self.kernels, self.velocities, strict=True):
            assert kernel.grad is not None
            velocity.mul_(MOMENTUM).add_(kernel.grad)
            update = orthogonalize_matrix((kernel.grad + MOMENTUM * velocity).flatten(1))
            kernel.mul_(1 - learning_rate * WEIGHT_DECAY)
            kernel.sub_(update.view(kernel.shape), alpha=learning_rate)

"""Random settings, one for each example of a batch, shaped to broadcast over [batch, frames, bins]."""

import torch
from torch import Tensor
from torch.nn import functional


class Sampler:
    def __init__(self, like: Tensor) -> None:
        self.size, self.device = len(like), like.device

    def uniform(self, low: float, high: float) -> Tensor:
        return torch.empty(self.size, 1, 1, device=self.device).uniform_(low, high)

    def chance(self, probability: float) -> Tensor:
        return self.uniform(0, 1) < probability

    def decibels(self, low: float, high: float) -> Tensor:
        """A ratio of powers."""
        ratio: Tensor = 10 ** (self.uniform(low, high) / 10)
        return ratio

    def curve(self, knots: int, length: int) -> Tensor:
        """[batch, 1, length]: a line through `knots` normal values."""
        points = torch.randn(self.size, 1, knots, device=self.device)
        line: Tensor = functional.interpolate(points, length, mode="linear", align_corners=True)
        return line

    def drift(self, knots: int, frames: int) -> Tensor:
        """[batch, frames, 1]: a curve along time."""
        return self.curve(knots, frames).transpose(1, 2)

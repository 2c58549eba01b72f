"""The frozen part of the second network: most layers of a larger Whisper's encoder, which hear one short window."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.features import MELS, windows
from training.model import HEAD_SIZE, Linear, halve, sinusoids

WIDTH = 768
# Whisper floors its features this far under the loudest, which is 80 dB.
FEATURE_RANGE = 2.0


class Block(nn.Module):
    """A transformer layer that attends to its whole window, and to `memory` fixed keys and values."""

    def __init__(self, width: int, hidden: int, memory: int) -> None:
        super().__init__()
        self.heads = width // HEAD_SIZE
        self.attention_norm = nn.LayerNorm(width)
        self.qkv = Linear(width, 3 * width)
        self.memory_keys = nn.Parameter(torch.randn(self.heads, HEAD_SIZE, memory) * 0.1)
        self.memory_bias = nn.Parameter(torch.randn(self.heads, 1, memory) * 0.1)
        self.memory_values = nn.Parameter(torch.randn(self.heads, memory, HEAD_SIZE) * 0.1)
        self.mix = Linear(width, width)
        self.feed_norm = nn.LayerNorm(width)
        self.widen = Linear(width, hidden)
        self.narrow = Linear(hidden, width)
        self.memory = memory

    def project(self, x: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Scaled queries, keys and values, each [batch, heads, frames, HEAD_SIZE]."""
        qkv = self.qkv(self.attention_norm(x)).view(x.shape[0], -1, 3 * self.heads, HEAD_SIZE).transpose(1, 2)
        query, key, value = qkv.split(self.heads, 1)
        return query * HEAD_SIZE**-0.5, key, value

    def attention_output(self, query: Tensor, key: Tensor, value: Tensor) -> Tensor:
        weights = torch.cat([query @ self.memory_keys + self.memory_bias, query @ key.transpose(2, 3)], 3).softmax(3)
        return weights[..., : self.memory] @ self.memory_values + weights[..., self.memory :] @ value

    def attend(self, x: Tensor) -> Tensor:
        heard = self.attention_output(*self.project(x)).transpose(1, 2).reshape(x.shape[0], -1, self.heads * HEAD_SIZE)
        attended: Tensor = x + self.mix(heard)
        return attended

    def neurons(self, x: Tensor) -> Tensor:
        return functional.gelu(self.widen(self.feed_norm(x)))

    def forward(self, x: Tensor) -> Tensor:
        x = self.attend(x)
        fed: Tensor = x + self.narrow(self.neurons(x))
        return fed


class Encoder(nn.Module):
    def __init__(self, width: int, hidden: list[int], memory: int) -> None:
        """`hidden` has the size of each layer's feed-forward part."""
        super().__init__()
        self.width = width
        self.front = Linear(3 * MELS, width)
        self.stride = Linear(3 * width, width)
        self.layers = nn.ModuleList(Block(width, size, memory) for size in hidden)
        # Set so that each feature has a mean of 0 and a variance of 1.
        self.norm = nn.LayerNorm(width)

    def embed(self, mels: Tensor) -> Tensor:
        mels = torch.maximum(mels, mels.amax((1, 2), keepdim=True) - FEATURE_RANGE)
        x = functional.gelu(self.stride(windows(functional.gelu(self.front(windows(mels, 3))), 3, 2)))
        return x + sinusoids(x.shape[1], self.width).to(x.device)

    def forward(self, mels: Tensor) -> Tensor:
        """4n + 3 mel frames to n frames of features."""
        x = self.embed(mels)
        for layer in self.layers:
            x = layer(x)
        return halve(self.norm(x))

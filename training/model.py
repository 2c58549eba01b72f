"""Whisper's encoder, made to stream, with a phoneme CTC head."""

import math
from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.features import HOP, MELS, WINDOW, Features, windows
from training.pronunciation import VOCABULARY

FRAME_MS = 40
CHUNK_FRAMES = 12
MELS_PER_CHUNK = CHUNK_FRAMES * 4
CHUNK_SAMPLES = MELS_PER_CHUNK * HOP
# The two front convolutions read three mel frames more than they write.
EXTRA_MELS = 3
TAIL_SAMPLES = WINDOW + (EXTRA_MELS - 1) * HOP
# The head waits two frames, so that even a chunk's last sound is judged with some of what follows it.
HEAD_DELAY = 2
HEAD_WIDTH = 384
# Output frame t is centred this long before t * FRAME_MS.
DELAY_MS = HEAD_DELAY * FRAME_MS
LOOK_AHEAD_MS = CHUNK_FRAMES * FRAME_MS + DELAY_MS + 3
# Whisper knows 30 s of positions. Ours start again after this many chunks, and training covers the seam.
POSITION_CHUNKS = 60
HEAD_SIZE = 64


@dataclass(frozen=True)
class Shape:
    source: str
    width: int
    # How many layers run at 50 frames a second, and how many then at 25.
    layers: tuple[int, int]
    # Short, so that the model listens and cannot recite from memory.
    past_chunks: int = 3


class Linear(nn.Module):
    """Stored as [inputs, outputs], so that ONNX keeps the weight under its own name and it can be read back."""

    def __init__(self, inputs: int, outputs: int) -> None:
        super().__init__()
        self.weight = nn.Parameter(torch.randn(inputs, outputs) / math.sqrt(3 * inputs))
        self.bias = nn.Parameter(torch.zeros(outputs))

    def forward(self, x: Tensor) -> Tensor:
        if torch.onnx.is_in_onnx_export():
            return x @ self.weight + self.bias
        return functional.linear(x, self.weight.T, self.bias)


def halve(x: Tensor) -> Tensor:
    return (x[:, 0::2] + x[:, 1::2]) * 0.5


class Layer(nn.Module):
    """Attends to its own chunk and to the few before it."""

    def __init__(self, width: int, chunk: int, past: int) -> None:
        super().__init__()
        self.heads, self.chunk, self.past = width // HEAD_SIZE, chunk, past
        self.attention_norm = nn.LayerNorm(width)
        self.qkv = Linear(width, 3 * width)
        self.distance_bias = nn.Parameter(torch.zeros(self.heads, past + 2 * chunk))
        self.mix = Linear(width, width)
        self.feed_norm = nn.LayerNorm(width)
        self.widen = Linear(width, 4 * width)
        self.narrow = Linear(4 * width, width)
        self.dropout = nn.Dropout(0)

    def bias(self, frames: int) -> Tensor:
        queries = torch.arange(frames, device=self.distance_bias.device)[:, None]
        keys = torch.arange(-self.past, frames, device=queries.device)[None]
        chunk_start = queries // self.chunk * self.chunk
        hidden = (keys < chunk_start - self.past) | (keys >= chunk_start + self.chunk)
        distance = (queries - keys + self.chunk).clamp(0, self.past + 2 * self.chunk - 1)
        return (self.distance_bias[:, distance] * 10).masked_fill(hidden, -math.inf)

    def forward(self, x: Tensor, cache: Tensor) -> tuple[Tensor, Tensor]:
        """x: [batch, frames, width]. cache: [batch, 2 * heads, past, HEAD_SIZE], keys then values."""
        batch, frames, width = x.shape
        qkv = self.qkv(self.attention_norm(x)).view(batch, frames, 3 * self.heads, HEAD_SIZE).transpose(1, 2)
        query, new = qkv.split([self.heads, 2 * self.heads], 1)
        seen = torch.cat([cache.to(new.dtype), new], 2)
        key, value = seen.split(self.heads, 1)
        heard = functional.scaled_dot_product_attention(query, key, value, self.bias(frames).to(query.dtype))
        x = x + self.dropout(self.mix(heard.transpose(1, 2).reshape(batch, frames, width)))
        fed = self.narrow(functional.gelu(self.widen(self.feed_norm(x))))
        return x + self.dropout(fed), seen[:, :, frames:]


def sinusoids(count: int, width: int) -> Tensor:
    rates = torch.exp(-math.log(10000) / (width // 2 - 1) * torch.arange(width // 2))
    angles = torch.arange(count)[:, None] * rates
    return torch.cat([angles.sin(), angles.cos()], 1)


def flushed(audio: Tensor) -> Tensor:
    """With enough silence after it to bring out its last sounds, and to fill its last chunk."""
    flush = DELAY_MS * 32
    return functional.pad(audio, (0, flush + -(len(audio) + flush) % CHUNK_SAMPLES))


class WordsModel(nn.Module):
    positions: Tensor

    def __init__(self, shape: Shape) -> None:
        super().__init__()
        self.shape = shape
        self.features = Features()
        self.front = Linear(3 * MELS, shape.width)
        self.stride = Linear(3 * shape.width, shape.width)
        positions = sinusoids(POSITION_CHUNKS * 2 * CHUNK_FRAMES, shape.width).view(POSITION_CHUNKS, -1, shape.width)
        self.register_buffer("positions", positions, persistent=False)
        chunks = [2 * CHUNK_FRAMES >> stage for stage, count in enumerate(shape.layers) for _ in range(count)]
        self.layers = nn.ModuleList(Layer(shape.width, chunk, chunk * shape.past_chunks) for chunk in chunks)
        self.norm = nn.LayerNorm(shape.width)
        self.project = Linear(shape.width, HEAD_WIDTH)
        self.context = Linear(HEAD_WIDTH * (2 * HEAD_DELAY + 1), HEAD_WIDTH)
        self.output = Linear(HEAD_WIDTH, len(VOCABULARY))

    def empty_caches(self, batch: int) -> list[Tensor]:
        layers = [layer for layer in self.layers if isinstance(layer, Layer)]
        shapes = [(2 * layer.heads, layer.past, HEAD_SIZE) for layer in layers] + [(2 * HEAD_DELAY, HEAD_WIDTH)]
        return [self.positions.new_zeros(batch, *shape) for shape in shapes]

    def encode(self, mels: Tensor, first_chunk: Tensor, caches: list[Tensor]) -> tuple[Tensor, list[Tensor]]:
        x = functional.gelu(self.stride(windows(functional.gelu(self.front(windows(mels, 3))), 3, 2)))
        chunks = first_chunk[:, None] + torch.arange(mels.shape[1] // MELS_PER_CHUNK, device=mels.device)
        x = x + self.positions[chunks % POSITION_CHUNKS].flatten(1, 2)
        kept: list[Tensor] = []
        for i, layer in enumerate(self.layers):
            x, cache = layer(halve(x) if i == self.shape.layers[0] else x, caches[i])
            kept.append(cache)
        return self.norm(x), kept

    def classify(self, encoded: Tensor, cache: Tensor) -> tuple[Tensor, Tensor]:
        x = self.project(encoded)
        x = torch.cat([cache.to(x.dtype), x], 1)
        hidden = x[:, HEAD_DELAY:-HEAD_DELAY] + functional.gelu(self.context(windows(x, 2 * HEAD_DELAY + 1)))
        return self.output(hidden).float().log_softmax(2), x[:, -2 * HEAD_DELAY :]

    def forward(self, mels: Tensor, first_chunk: Tensor, caches: list[Tensor]) -> tuple[Tensor, list[Tensor]]:
        """Whole chunks of mels (and EXTRA_MELS) to log probabilities, [batch, frames, vocabulary], and new caches."""
        encoded, kept = self.encode(mels, first_chunk, caches[:-1])
        log_probs, last = self.classify(encoded, caches[-1])
        return log_probs, [*kept, last]

    @torch.no_grad()
    def listen(self, audio: Tensor) -> Tensor:
        """Log probabilities for one whole clip, [frames, vocabulary], as the app gets them chunk by chunk."""
        padded = functional.pad(flushed(audio), (TAIL_SAMPLES, 0))
        mels = self.features(self.features.power(padded[None]))
        log_probs: Tensor = self(mels, mels.new_zeros(1, dtype=torch.long), self.empty_caches(1))[0][0]
        return log_probs

"""Whisper's log-mel features, with a fixed floor in place of its whole-file maximum so that they stream."""

import math

import torch
from torch import Tensor, nn

SAMPLE_RATE = 16000
WINDOW = 400
HOP = 160
BINS = WINDOW // 2 + 1
MELS = 80
FLOOR = 1e-9


def mel_filters() -> Tensor:
    """Slaney's filter bank, [BINS, MELS]: linear up to 1 kHz (15 mels), logarithmic above."""
    log_step = math.log(6.4) / 27
    mels = torch.linspace(0, 15 + math.log(SAMPLE_RATE / 2000) / log_step, MELS + 2)
    edges = torch.where(mels < 15, mels * 200 / 3, 1000 * torch.exp(log_step * (mels - 15)))
    hertz = torch.linspace(0, SAMPLE_RATE / 2, BINS)[:, None]
    rising = (hertz - edges[:-2]) / (edges[1:-1] - edges[:-2])
    falling = (edges[2:] - hertz) / (edges[2:] - edges[1:-1])
    return torch.minimum(rising, falling).clamp(min=0) * 2 / (edges[2:] - edges[:-2])


def spectrum(audio: Tensor) -> Tensor:
    """[batch, samples] to complex [batch, frames, BINS]."""
    window = torch.hann_window(WINDOW, device=audio.device)
    result: Tensor = torch.fft.rfft(audio.unfold(1, WINDOW, HOP) * window)
    return result


def windows(x: Tensor, size: int, stride: int = 1) -> Tensor:
    """Each run of `size` frames side by side: a convolution is then a matrix product, which quantises well."""
    last = x.shape[1] - size + 1
    return torch.cat([x[:, i : last + i : stride] for i in range(size)], 2)


class Features(nn.Module):
    filters: Tensor
    basis: Tensor

    def __init__(self) -> None:
        super().__init__()
        basis = torch.fft.rfft(torch.diag(torch.hann_window(WINDOW)))
        self.register_buffer("basis", torch.cat([basis.real, basis.imag], 1), persistent=False)
        self.register_buffer("filters", mel_filters(), persistent=False)

    def power(self, audio: Tensor) -> Tensor:
        """The squared magnitude of `spectrum`, in operators that every ONNX Runtime build runs quickly."""
        step = math.gcd(WINDOW, HOP)
        parts = windows(audio.view(audio.shape[0], -1, step), WINDOW // step, HOP // step) @ self.basis
        squares = parts * parts
        return squares[..., :BINS] + squares[..., BINS:]

    def forward(self, power: Tensor) -> Tensor:
        return torch.log(power @ self.filters + FLOOR) / (4 * math.log(10)) + 1

"""Turns a professional's spectrogram toward an ordinary voice: other pitch, other formants, a quicker pace."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from training.augment.sampler import Sampler
from training.features import BINS, WINDOW

# Cepstral terms below this (2 ms) are the vocal tract; those above are the pitch's harmonics.
ENVELOPE_TERMS = 30


def resample(values: Tensor, places: Tensor, dim: int) -> Tensor:
    """`values` at fractional `places` along `dim`."""
    size = list(values.shape)
    size[dim] = places.shape[dim]
    places = places.clamp(0, values.shape[dim] - 1.001)
    below = places.long()
    low, high = (values.gather(dim, index.expand(size)) for index in (below, below + 1))
    return torch.lerp(low, high, (places - below).expand(size))


def frames_at_pace(log_power: Tensor, tempo: Tensor, frames: int) -> Tensor:
    """Which frames to keep, [batch, frames]. The time comes mostly out of held sounds, as with quick reciters."""
    draw = Sampler(log_power)
    bands = functional.avg_pool1d(log_power.clamp(min=-8), 16)
    flux = functional.pad((bands[:, 4:] - bands[:, :-4]).abs().mean(2), (2, 2))[:, None]
    flux = functional.avg_pool1d(flux, 5, 1, 2)
    steadiness = (flux / (flux.mean(2, keepdim=True) + 1e-3)).clamp(0.4, 2)
    share = steadiness ** (draw.uniform(0.3, 1.5) * (tempo.view(-1, 1, 1) - 0.9).clamp(0, 1))
    share = share * torch.exp(draw.curve(60, flux.shape[2]) * draw.uniform(0, 0.25))
    used = torch.arange(flux.shape[2], device=flux.device) < tempo[:, None] * frames
    share = share[:, 0] * used + 1e-6
    elapsed = share.cumsum(1) / share.sum(1, keepdim=True) * frames
    wanted = (torch.arange(frames, device=flux.device) + 0.5).expand(draw.size, -1).contiguous()
    # The nearest frame, since a blend of two would smear their harmonics.
    return torch.searchsorted(elapsed, wanted).clamp(max=flux.shape[2] - 1)


def change_speaker(log_power: Tensor) -> Tensor:
    draw = Sampler(log_power)
    frames = log_power.shape[1]
    terms = torch.arange(WINDOW, device=log_power.device)
    lifter = ((ENVELOPE_TERMS - torch.minimum(terms, WINDOW - terms)) / 6 + 0.5).clamp(0, 1)
    envelope = torch.fft.rfft(torch.fft.irfft(log_power) * lifter).real
    harmonics = log_power - envelope

    bins = torch.arange(BINS, device=log_power.device)
    # Women's and children's formants lie 15 to 35% above men's.
    tract = draw.uniform(math.log(0.9), math.log(1.33)) + draw.curve(8, BINS) * 0.03 + draw.drift(40, frames) * 0.015
    pitch = draw.uniform(math.log(0.55), math.log(1.3)) + tract.mean((1, 2), keepdim=True)
    pitch = pitch + draw.drift(30, frames) * draw.uniform(0, 0.15)
    # A lower pitch needs more harmonics than there are: they are mirrored at the top.
    places = BINS - 1 - (BINS - 1 - bins / pitch.exp()).abs()
    harmonics = resample(harmonics, places, 2)
    hiss = torch.empty_like(log_power).exponential_().clamp(min=1e-3)
    breath = draw.uniform(0, 1) ** 3 * draw.chance(0.4)
    harmonics = torch.log(torch.lerp(harmonics.exp(), hiss * 1.5, breath))

    envelope = resample(envelope, bins / tract.exp(), 2)
    # Soft speech moves its formants less sharply than a trained voice does.
    blurred = functional.avg_pool1d(envelope.transpose(1, 2), 5, 1, 2, count_include_pad=False).transpose(1, 2)
    envelope = torch.lerp(envelope, blurred, draw.uniform(0, 1) * draw.chance(0.3))
    return torch.where(draw.chance(0.75), envelope + harmonics, log_power)

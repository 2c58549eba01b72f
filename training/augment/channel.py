"""What lies between a learner and the app: a room, its noise, a phone's microphone and its noise suppression."""

import torch
from torch import Tensor
from torch.nn import functional

from training.augment.sampler import Sampler
from training.features import BINS, HOP, SAMPLE_RATE, WINDOW, spectrum

HERTZ_A_BIN = SAMPLE_RATE / WINDOW


def smooth(values: Tensor, frames: int) -> Tensor:
    """A running mean along time."""
    return functional.avg_pool1d(values.transpose(1, 2), frames, 1, frames // 2).transpose(1, 2)


def mean(power: Tensor) -> Tensor:
    return power.mean((1, 2), keepdim=True) + 1e-12


def add_room(audio: Tensor) -> Tensor:
    draw = Sampler(audio)
    seconds = torch.arange(SAMPLE_RATE // 2, device=audio.device) / SAMPLE_RATE
    echo = torch.randn(draw.size, 1, len(seconds), device=audio.device) * 10 ** (-3 * seconds / draw.uniform(0.08, 0.7))
    echo = echo * (seconds > draw.uniform(0.001, 0.01))
    echo = echo / echo.norm(dim=2, keepdim=True) * draw.decibels(-15, 5).sqrt() * draw.chance(0.35)
    size = 1 << (audio.shape[1] + len(seconds)).bit_length()
    tail: Tensor = torch.fft.irfft(torch.fft.rfft(audio, size) * torch.fft.rfft(echo[:, 0], size), size)
    audio = audio + tail[:, : audio.shape[1]]
    ceiling = audio.abs().amax(1, keepdim=True) * torch.where(draw.chance(0.1), draw.uniform(0.15, 0.6), 1)[:, 0]
    return audio.clamp(-ceiling, ceiling)


def remove_echo(power: Tensor) -> Tensor:
    """Reduces reverberation: the corpus was recorded in halls, and learners mostly recite in small rooms."""
    draw = Sampler(power)
    late = functional.pad(smooth(power, 13), (0, 0, 11, 0))[:, : power.shape[1]]
    gain = 1 - late * draw.uniform(0.05, 0.5) / (smooth(power, 3) + 1e-12)
    return power * torch.where(draw.chance(0.4), torch.maximum(gain, draw.decibels(-20, -8)), 1)


def background(power: Tensor) -> tuple[Tensor, Tensor]:
    """Noise for each example, with the level of its speech at 1: the steady part's power, and that of all of it."""
    draw = Sampler(power)
    frames = power.shape[1]
    bins = torch.arange(BINS, device=power.device)
    colour = (bins + 2) ** draw.uniform(-2.5, 0.2) * torch.exp(draw.curve(12, BINS))
    colour = colour * (1 + 30 * (torch.rand_like(colour) < 0.02) * draw.chance(0.2))
    steady = colour / mean(colour) * torch.where(draw.chance(0.55), draw.decibels(-30, -6), draw.decibels(-65, -30))
    swell = torch.exp(draw.drift(25, frames) * draw.uniform(0, 1) ** 2)
    # Knocks, breaths and coughs.
    bursts = (draw.drift(frames // 3, frames) - 2.1).relu() ** 2 + (draw.drift(frames // 25, frames) - 1.7).relu() ** 2
    timbre = (bins + 4) ** draw.uniform(-2, 0) * torch.exp(draw.curve(16, BINS) * 1.3)
    bursts = bursts * timbre / mean(timbre) * draw.decibels(-20, 5) * draw.chance(0.4)
    # Other people, played backwards so that they say nothing.
    babble = (power.roll(1, 0) + power.roll(2, 0)).flip(1) * draw.decibels(-32, -16) * draw.chance(0.15)
    return steady, steady * swell + bursts + babble


def suppress_noise(power: Tensor, steady: Tensor) -> Tensor:
    draw = Sampler(power)
    local = smooth(functional.avg_pool1d(power, 3, 1, 1), 3)
    wiener = (1 - draw.uniform(1, 4) * steady / (local + 1e-12)).clamp(min=0) ** 2
    power = power * torch.where(draw.chance(0.3), torch.maximum(wiener, draw.decibels(-40, -10)), 1)
    # A gate on each band, which also leaves the holes that a codec does.
    holes = (local / draw.decibels(-45, -18)).clamp(max=1) ** draw.uniform(0.5, 2)
    power = power * torch.where(draw.chance(0.25), holes, 1)
    level = smooth(power.mean(2, keepdim=True), 7)
    gate = (level / draw.decibels(-25, -7)).clamp(max=1) ** draw.uniform(0.5, 3)
    power = power * torch.where(draw.chance(0.3), gate, 1)
    # Studio recordings are compressed, and so are some phones'.
    return power * (level + 1e-3) ** (draw.uniform(-0.4, 0.6) * draw.chance(0.5))


def microphone(power: Tensor) -> Tensor:
    draw = Sampler(power)
    hertz = (torch.arange(BINS, device=power.device) + 0.5) * HERTZ_A_BIN
    response = torch.exp(draw.curve(14, BINS) * draw.uniform(0, 1.4)) * (hertz / 1000 + 0.2) ** draw.uniform(-1.5, 1)
    response = response / (1 + (draw.uniform(20, 450) * draw.chance(0.6) / hertz) ** 4)
    steep = (hertz / draw.uniform(3200, 7800)) ** draw.uniform(8, 50)
    return power * response / (1 + steep * draw.chance(0.35))


def record(power: Tensor) -> Tensor:
    draw = Sampler(power)
    frames = power.shape[1]
    power = remove_echo(power) * torch.exp(draw.drift(14, frames) * draw.uniform(0, 1))
    power = torch.where(draw.chance(0.85), microphone(power), power)
    power = power / mean(power)
    steady, noise = background(power)
    white = spectrum(torch.randn(draw.size, (frames - 1) * HOP + WINDOW, device=power.device)) / (WINDOW * 3 / 8) ** 0.5
    power = suppress_noise((power.sqrt() + white * noise.sqrt()).abs() ** 2, steady)
    # From -48 to -12 dB of full scale: iOS records without automatic gain.
    return power / mean(power) * draw.decibels(-48, -12) * WINDOW * 3 / 8

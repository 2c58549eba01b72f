import torch
from torch import Tensor

from training.augment.channel import add_room, record
from training.augment.sampler import Sampler
from training.augment.voice import change_speaker, frames_at_pace
from training.examples import Batch
from training.features import BINS, MELS, Features, spectrum


@torch.no_grad()
def augmented_mels(batch: Batch, features: Features) -> tuple[Tensor, Tensor]:
    """[batch, frames, MELS], and the frame of the batch's own audio that each came from."""
    draw = Sampler(batch.audio)
    audio = add_room(batch.audio)
    audio = audio / (audio.std(1, keepdim=True) * 10 + 1e-6)
    log_power = torch.log(spectrum(audio).abs() ** 2 + 1e-9)
    sources = frames_at_pace(log_power, batch.tempo, batch.mel_frames)
    log_power = log_power.gather(1, sources[..., None].expand(-1, -1, BINS))
    speaks = (batch.target_lengths > 0).to(audio.device).view(-1, 1, 1)
    mels: Tensor = features(record(change_speaker(log_power).exp() * speaks) * (speaks | draw.chance(0.8)))
    # Bands are masked but never stretches of time: filling those in would teach the model to guess.
    bands = torch.arange(MELS, device=audio.device)
    for _ in range(2):
        masked = ((bands - draw.uniform(0, MELS)).abs() < draw.uniform(0, 6)) & draw.chance(0.5)
        mels = torch.where(masked, mels.mean((1, 2), keepdim=True), mels)
    return mels, sources

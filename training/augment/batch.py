import torch
from torch import Tensor

from training.augment.channel import add_room, record
from training.augment.dice import Dice
from training.augment.voice import change_pace, change_speaker
from training.examples import EXAMPLE_MELS, Batch
from training.features import MELS, Features, spectrum


@torch.no_grad()
def augmented_mels(batch: Batch, features: Features) -> Tensor:
    dice = Dice(batch.audio)
    audio = add_room(batch.audio)
    audio = audio / (audio.std(1, keepdim=True) * 10 + 1e-6)
    log_power = change_pace(torch.log(spectrum(audio).abs() ** 2 + 1e-9), batch.tempo, EXAMPLE_MELS)
    speaks = (batch.target_lengths > 0).to(audio.device).view(-1, 1, 1)
    mels: Tensor = features(record(change_speaker(log_power).exp() * speaks) * (speaks | dice.chance(0.8)))
    # Bands are masked but never stretches of time: filling those in would teach the model to guess.
    bands = torch.arange(MELS, device=audio.device)
    for _ in range(2):
        masked = ((bands - dice.uniform(0, MELS)).abs() < dice.uniform(0, 6)) & dice.chance(0.5)
        mels = torch.where(masked, mels.mean((1, 2), keepdim=True), mels)
    return mels

"""Augmented examples with the frozen encoder's features, kept on disk for the length of a run."""

import random
from dataclasses import dataclass
from pathlib import Path

import onnxruntime
import torch
from torch import Tensor

from training.augment.batch import augmented_mels
from training.examples import Examples
from training.features import Features

# The grader's windows are a word and a little on each side: 1.4 to 4.3 seconds.
WINDOW_CHUNKS = [3, 4, 4, 5, 5, 6, 7, 9]
CHUNKS_A_FILE = 60


@dataclass
class Encoded:
    mels: Tensor
    # [batch, frames, width], at the streaming network's frame rate.
    features: Tensor
    targets: Tensor
    target_lengths: Tensor


def encode(encoder: onnxruntime.InferenceSession, examples: Examples, file: Path) -> None:
    """Writes one batch. The encoder is the quantised one, so that the head learns from what it will be given."""
    chunks = examples.random.choice(WINDOW_CHUNKS)
    batch = examples.batch(CHUNKS_A_FILE // chunks, chunks)
    mels = augmented_mels(batch, Features())[0]
    features = torch.cat([torch.tensor(encoder.run(None, {"mels": each.numpy()})[0]) for each in mels.split(1)])
    torch.save([mels.half(), features.half(), batch.targets, batch.target_lengths], file.with_suffix(".part"))
    file.with_suffix(".part").replace(file)


def read_encoded(file: Path, device: str) -> Encoded:
    mels, features, targets, lengths = torch.load(file, map_location=device)
    return Encoded(mels.float(), features.float(), targets, lengths.cpu())


class EncodedExamples:
    """Goes through a folder's batches in a new order each time. Batches that are added meanwhile join the next pass."""

    def __init__(self, folder: Path, chance: random.Random, device: str) -> None:
        self.folder, self.chance, self.device = folder, chance, device
        self.waiting: list[Path] = []

    def batch(self) -> Encoded:
        if not self.waiting:
            self.waiting = sorted(self.folder.glob("*.pt"))
            self.chance.shuffle(self.waiting)
        return read_encoded(self.waiting.pop(), self.device)

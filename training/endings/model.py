"""Says which short vowel is in each frame. It hears too little around it to know the word."""

from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from training.export import METADATA, load_weights, metadata_tensor, trace, write_properties
from training.features import HOP, MELS, WINDOW, Features
from training.model import CHUNK_SAMPLES

VOWELS = "aiu"
# In mel frames. The receptive field is 285 ms of audio.
RECEPTIVE_FIELD = 27
STRIDE = 4
TAIL_SAMPLES = (RECEPTIVE_FIELD - STRIDE - 1) * HOP + WINDOW
ENDINGS_METADATA = METADATA | {"kind": "endings", "vocabulary": VOWELS}
WIDTH = 256


class EndingsModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.features = Features()
        self.bands = nn.Sequential(
            nn.Conv2d(1, 16, 5, (1, 2), (0, 2)),
            nn.GELU(),
            nn.Conv2d(16, 32, 3, 2, (0, 1)),
            nn.GELU(),
            nn.Conv2d(32, 64, 3, 2, (0, 1)),
            nn.GELU(),
        )
        self.norm = nn.LayerNorm(64 * MELS // 8)
        self.context = nn.Sequential(
            nn.Conv1d(64 * MELS // 8, WIDTH, 3),
            nn.GELU(),
            nn.Conv1d(WIDTH, WIDTH, 3),
            nn.GELU(),
            nn.Conv1d(WIDTH, WIDTH, 1),
            nn.GELU(),
            nn.Conv1d(WIDTH, len(VOWELS), 1),
        )
        for layer in [*self.bands, *self.context[:-1]]:
            if isinstance(layer, nn.Conv1d | nn.Conv2d):
                nn.init.kaiming_normal_(layer.weight)

    def forward(self, mels: Tensor) -> Tensor:
        """[batch, mel frames, MELS] to log probabilities, [batch, frames, VOWELS]."""
        frames = self.norm(self.bands(2 * mels[:, None]).permute(0, 2, 3, 1).flatten(2))
        log_probs: Tensor = self.context(frames.transpose(1, 2)).transpose(1, 2).log_softmax(2)
        return log_probs


class Step(nn.Module):
    """One chunk, in step with the words model."""

    def __init__(self, model: EndingsModel) -> None:
        super().__init__()
        self.model = model

    def forward(self, audio: Tensor, tail: Tensor) -> tuple[Tensor, ...]:
        audio = torch.cat([tail, audio], 1)
        mels = self.model.features(self.model.features.power(audio))
        return self.model(mels), metadata_tensor(ENDINGS_METADATA), audio[:, -TAIL_SAMPLES:]


def export(model: EndingsModel, path: Path) -> None:
    inputs = {"audio": torch.zeros(1, CHUNK_SAMPLES), "tail": torch.zeros(1, TAIL_SAMPLES)}
    write_properties(trace(Step(model), inputs), ENDINGS_METADATA, path)


def read_exported(path: Path) -> EndingsModel:
    model = EndingsModel()
    load_weights(model, onnx.load(path), "model.")
    return model.eval()

"""The words model's losses, and each layer's learning rate."""

import torch
from torch import Tensor, nn
from torch.nn import Parameter, functional

from training.augment.batch import augmented_mels
from training.examples import Batch
from training.fit import Labelled
from training.model import POSITION_CHUNKS, Linear, WordsModel
from training.second.encoded import Encoded

# Layer-wise decay of the learning rate, so that a corpus of 40 men does not erase what Whisper knows of other voices.
LAYER_DECAY = 0.75
HEAD_MULTIPLIER = 3.0
DISTILLATION_WEIGHT = 0.5


def rate_multipliers(model: WordsModel, frozen_layers: int) -> dict[float, list[Parameter]]:
    depth = len(model.layers)
    groups: dict[float, list[Parameter]] = {}
    for name, parameter in model.named_parameters():
        part, number = name.split(".")[:2]
        share = HEAD_MULTIPLIER
        if part in ("front", "stride"):
            share = LAYER_DECAY**depth
        elif part == "layers" and "distance_bias" not in name:
            share = LAYER_DECAY ** (depth - 1 - int(number))
        level = 0 if part in ("front", "stride") else int(number) if part == "layers" else depth
        if parameter.requires_grad_(level >= frozen_layers).requires_grad:
            groups.setdefault(share, []).append(parameter)
    return groups


def ctc_loss(log_probs: Tensor, batch: Labelled) -> Tensor:
    frames = torch.full((len(log_probs),), log_probs.shape[1])
    return functional.ctc_loss(log_probs.transpose(0, 1), batch.targets, frames, batch.target_lengths, 0, "sum", True)


class Student(nn.Module):
    """The streaming network, with a projection that lets it learn the larger encoder's features too."""

    def __init__(self, model: WordsModel, teacher_width: int) -> None:
        super().__init__()
        self.model = model
        self.imitate = Linear(model.shape.width, teacher_width)


def words_loss(student: Student, batch: Batch | Encoded) -> Tensor:
    model = student.model
    mels = batch.mels if isinstance(batch, Encoded) else augmented_mels(batch, model.features)[0]
    size, device = len(mels), mels.device
    first_chunk = torch.randint(POSITION_CHUNKS, (size,), device=device)
    *caches, last = model.empty_caches(size)
    with torch.autocast(device.type, torch.bfloat16, enabled=device.type == "cuda"):
        hidden = model.encode(mels, first_chunk, caches)[0]
        log_probs = model.classify(hidden, last)[0]
    loss = ctc_loss(log_probs, batch)
    if isinstance(batch, Encoded):
        likeness = functional.cosine_similarity(student.imitate(hidden.float()), batch.features, dim=2)
        loss = loss + DISTILLATION_WEIGHT * (1 - likeness).sum()
    return loss

"""What the words model learns from, and how quickly each part of it does."""

import torch
from torch import Tensor
from torch.nn import Parameter, functional

from training.accents import merged
from training.augment.batch import augmented_mels
from training.examples import Batch
from training.model import POSITION_CHUNKS, WordsModel

# Each layer learns at this share of the rate of the one above, so that 40 men do not erase Whisper's other voices.
LAYER_DECAY = 0.75
HEAD_SHARE = 3.0


def rate_shares(model: WordsModel, frozen_layers: int) -> dict[float, list[Parameter]]:
    depth = len(model.layers)
    groups: dict[float, list[Parameter]] = {}
    for name, parameter in model.named_parameters():
        part, number = name.split(".")[:2]
        share = HEAD_SHARE
        if part in ("front", "stride"):
            share = LAYER_DECAY**depth
        elif part == "layers" and "distance_bias" not in name:
            share = LAYER_DECAY ** (depth - 1 - int(number))
        level = 0 if part in ("front", "stride") else int(number) if part == "layers" else depth
        if parameter.requires_grad_(level >= frozen_layers).requires_grad:
            groups.setdefault(share, []).append(parameter)
    return groups


def ctc_loss(scores: Tensor, batch: Batch) -> Tensor:
    """PyTorch's gradient is right only for rows that sum to 1, so the total is taken out and put back."""
    total = scores.logsumexp(2, keepdim=True)
    frames = torch.full((len(scores),), scores.shape[1])
    rows = (scores - total).transpose(0, 1)
    losses = functional.ctc_loss(rows, batch.targets, frames, batch.target_lengths, 0, "none", True)
    return ((losses - total.sum((1, 2))) * (losses > 0)).sum()


def words_loss(model: WordsModel, batch: Batch) -> Tensor:
    size, device = len(batch.audio), batch.audio.device
    mels, _ = augmented_mels(batch, model.features)
    first_chunk = torch.randint(POSITION_CHUNKS, (size,), device=device)
    with torch.autocast(device.type, torch.bfloat16, enabled=device.type == "cuda"):
        log_probs = model(mels, first_chunk, model.empty_caches(size))[0]
    return ctc_loss(torch.where(batch.accented[:, None, None], merged(log_probs), log_probs), batch)

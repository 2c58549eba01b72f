"""The training loop. It runs for a set time, so that a plan holds on any machine, and resumes where it stopped."""

import copy
import math
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial, reduce
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import Parameter, functional
from torch.optim.swa_utils import get_ema_multi_avg_fn

from training.augment.batch import augmented_mels
from training.examples import Batch, Examples
from training.model import POSITION_CHUNKS, WordsModel

REPORTS = 8
WARM_UP_STEPS = 150


@dataclass(frozen=True)
class Plan:
    minutes: float
    batch_size: int = 64
    # Each step sums this many batches, worked at once. One a core keeps a processor busier than splitting each product.
    workers: int = 1
    learning_rate: float = 3e-4
    # Each layer learns at this share of the rate of the one above, so that 40 men do not erase Whisper's other voices.
    layer_decay: float = 0.85
    # Freezing the front and the first layer, which run at twice the frame rate, makes a step a third quicker.
    frozen_layers: int = 0
    dropout: float = 0.1

    @staticmethod
    def for_processor(minutes: float) -> "Plan":
        """Without a GPU the corpus is seen only a few times, so there is nothing to overfit and steps are scarce."""
        return Plan(
            minutes,
            batch_size=2,
            workers=torch.get_num_threads(),
            learning_rate=3.5e-4,
            layer_decay=0.9,
            frozen_layers=1,
            dropout=0,
        )


def optimiser_for(model: WordsModel, plan: Plan) -> torch.optim.AdamW:
    depth = len(model.layers)
    groups: dict[float, list[Parameter]] = {}
    for name, parameter in model.named_parameters():
        part, number = name.split(".")[:2]
        share = 3.0
        if part in ("front", "stride"):
            share = plan.layer_decay**depth
        elif part == "layers" and "distance_bias" not in name:
            share = plan.layer_decay ** (depth - 1 - int(number))
        level = 0 if part in ("front", "stride") else int(number) if part == "layers" else depth
        if parameter.requires_grad_(level >= plan.frozen_layers).requires_grad:
            groups.setdefault(share, []).append(parameter)
    settings = [{"params": parameters, "share": share} for share, parameters in groups.items()]
    return torch.optim.AdamW(settings, betas=(0.9, 0.98), weight_decay=0.01, fused=True)


def use_one_core() -> None:
    torch.get_num_threads()  # A thread's first call takes the process's setting, and would undo the next line.
    torch.set_num_threads(1)


def learn(model: WordsModel, trained: list[Parameter], sounds: int, batch: Batch) -> tuple[Tensor, tuple[Tensor, ...]]:
    """One batch's share of the loss for each sound, and its gradients."""
    size, device = len(batch.audio), batch.audio.device
    mels = augmented_mels(batch, model.features)
    first_chunk = torch.randint(POSITION_CHUNKS, (size,), device=device)
    with torch.autocast(device.type, torch.bfloat16, enabled=device.type == "cuda"):
        log_probs = model(mels, first_chunk, model.empty_caches(size))[0].transpose(0, 1)
    frames = torch.full((size,), len(log_probs))
    loss = functional.ctc_loss(log_probs, batch.targets, frames, batch.target_lengths, 0, "sum", True) / sounds
    return loss.detach(), torch.autograd.grad(loss, trained)


def fit(
    model: WordsModel, examples: Examples, plan: Plan, checkpoint: Path, report: Callable[[WordsModel], str]
) -> WordsModel:
    """Returns a running average of the weights, which holds up better on new voices than the last ones do."""
    device = model.positions.device
    average = copy.deepcopy(model).eval()
    optimiser = optimiser_for(model, plan)
    parts: dict[str, WordsModel | torch.optim.AdamW] = {"model": model, "average": average, "optimiser": optimiser}
    step, progress = 0, 0.0
    if checkpoint.exists():
        saved = torch.load(checkpoint, map_location=device)
        for name, part in parts.items():
            part.load_state_dict(saved[name])
        step, progress = saved["step"], saved["progress"]
    examples.random.seed(f"{checkpoint.name} {step}")
    for module in model.train().modules():
        if isinstance(module, torch.nn.Dropout):
            module.p = plan.dropout
    recent = torch.zeros((), device=device)
    trained = [parameter for parameter in model.parameters() if parameter.requires_grad]
    pool = ThreadPoolExecutor(plan.workers, initializer=use_one_core)
    while progress < 1:
        started = time.monotonic()
        step += 1
        rate = plan.learning_rate * min(1, step / WARM_UP_STEPS) * (0.05 + 0.475 * (1 + math.cos(math.pi * progress)))
        for group in optimiser.param_groups:
            group["lr"] = rate * group["share"]
        batches = [examples.batch(plan.batch_size) for _ in range(plan.workers)]
        sounds = max(1, sum(len(batch.targets) for batch in batches))
        losses, gradients = zip(*pool.map(partial(learn, model, trained, sounds), batches), strict=True)
        for parameter, first, *others in zip(trained, *gradients, strict=True):
            parameter.grad = reduce(Tensor.add_, others, first).contiguous()
        torch.nn.utils.clip_grad_norm_(trained, 1)
        optimiser.step()
        get_ema_multi_avg_fn(min(0.999, step / (step + 12)))(list(average.parameters()), list(model.parameters()), step)
        recent = recent * 0.98 + sum(losses) * 0.02

        before, progress = progress, progress + (time.monotonic() - started) / (60 * plan.minutes)
        if int(progress * REPORTS) > int(before * REPORTS):
            print(f"{checkpoint.stem} {progress:.0%} step {step} loss {recent:.3f} {report(average)}", flush=True)
        # Every five minutes, and at the end.
        if progress >= 1 or int(progress * plan.minutes / 5) > int(before * plan.minutes / 5):
            state = {name: part.state_dict() for name, part in parts.items()}
            torch.save({**state, "step": step, "progress": progress}, checkpoint.with_suffix(".part"))
            checkpoint.with_suffix(".part").replace(checkpoint)
    return average

"""The training loop. It runs for a set time, so that a plan holds on any machine, and resumes where it stopped."""

import copy
import math
import random
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial, reduce
from pathlib import Path
from typing import Generic, Protocol, TypeVar

import torch
from torch import Tensor, nn
from torch.optim.swa_utils import get_ema_multi_avg_fn

REPORTS = 8
WARM_UP_STEPS = 150
# A step counts as at most this long, so that a suspended run does not use up its time.
LONGEST_STEP_SECONDS = 15


class Labelled(Protocol):
    targets: Tensor
    target_lengths: Tensor


Model = TypeVar("Model", bound=nn.Module)
Batch = TypeVar("Batch", bound=Labelled)


@dataclass(frozen=True)
class Plan:
    minutes: float
    batch_size: int = 64
    # Each step sums this many batches' gradients. On a CPU, a batch for each core is quicker than threaded operators.
    batches: int = 1
    learning_rate: float = 3e-4
    dropout: float = 0.1

    @staticmethod
    def on(device: str, minutes: float) -> "Plan":
        """A CPU gets through few epochs, so it uses small batches, for more steps, and no dropout."""
        if device == "cuda":
            return Plan(minutes)
        return Plan(minutes, batch_size=4, batches=max(2, torch.get_num_threads()), dropout=0)


@dataclass(frozen=True)
class Task(Generic[Model, Batch]):
    # Draws a batch of the given size, using `rng`.
    draw: Callable[[int], Batch]
    rng: random.Random
    # The weights that are trained, by the multiplier of their learning rate.
    shares: dict[float, list[nn.Parameter]]
    # Summed over a batch.
    loss: Callable[[Model, Batch], Tensor]
    report: Callable[[Model], str]


def best_device() -> str:
    torch.set_float32_matmul_precision("high")
    return "cuda" if torch.cuda.is_available() else "cpu"


def open_run(run: Path, result: str) -> Path:
    """The path of a run's result. A finished run is refused, since resuming it would train nothing."""
    if (run / result).exists():
        raise SystemExit(f"{run} holds a finished run. Name another folder with --run, or delete this one.")
    run.mkdir(parents=True, exist_ok=True)
    return run / result


def use_one_core() -> None:
    torch.get_num_threads()  # A thread's first call takes the process's setting, and would undo the next line.
    torch.set_num_threads(1)


def fit(model: Model, task: Task[Model, Batch], plan: Plan, checkpoint: Path) -> Model:
    """Returns a running average of the weights, which holds up better on new voices than the last ones do."""
    trained = [parameter for parameters in task.shares.values() for parameter in parameters]
    device = trained[0].device
    average = copy.deepcopy(model).eval()
    groups = [{"params": parameters, "share": share} for share, parameters in task.shares.items()]
    optimiser = torch.optim.AdamW(groups, betas=(0.9, 0.98), weight_decay=0.01, fused=True)

    def learn(sounds: int, batch: Batch) -> tuple[Tensor, tuple[Tensor, ...]]:
        """One batch's share of the loss for each sound, and its gradients."""
        loss = task.loss(model, batch) / sounds
        return loss.detach(), torch.autograd.grad(loss, trained, materialize_grads=True)

    parts: dict[str, nn.Module | torch.optim.AdamW] = {"model": model, "average": average, "optimiser": optimiser}
    step, progress = 0, 0.0
    if checkpoint.exists():
        saved = torch.load(checkpoint, map_location=device)
        for name, part in parts.items():
            part.load_state_dict(saved[name])
        step, progress = saved["step"], saved["progress"]
    task.rng.seed(f"{checkpoint.name} {step}")
    for module in model.train().modules():
        if isinstance(module, nn.Dropout):
            module.p = plan.dropout
    recent = torch.zeros((), device=device)
    pool = ThreadPoolExecutor(torch.get_num_threads(), initializer=use_one_core)
    while progress < 1:
        started = time.monotonic()
        step += 1
        rate = plan.learning_rate * min(1, step / WARM_UP_STEPS) * (0.05 + 0.475 * (1 + math.cos(math.pi * progress)))
        for group in optimiser.param_groups:
            group["lr"] = rate * group["share"]
        batches = [task.draw(plan.batch_size) for _ in range(plan.batches)]
        sounds = max(1, sum(len(batch.targets) for batch in batches))
        losses, gradients = zip(*pool.map(partial(learn, sounds), batches), strict=True)
        for parameter, first, *others in zip(trained, *gradients, strict=True):
            parameter.grad = reduce(Tensor.add_, others, first).contiguous()
        nn.utils.clip_grad_norm_(trained, 1)
        optimiser.step()
        get_ema_multi_avg_fn(min(0.999, step / (step + 12)))(list(average.parameters()), list(model.parameters()), step)
        recent = recent * 0.98 + sum(losses) * 0.02

        before, progress = (
            progress,
            progress + min(time.monotonic() - started, LONGEST_STEP_SECONDS) / (60 * plan.minutes),
        )
        if int(progress * REPORTS) > int(before * REPORTS):
            print(f"{checkpoint.stem} {progress:.0%} step {step} loss {recent:.3f} {task.report(average)}", flush=True)
        # Every five minutes, and at the end.
        if progress >= 1 or int(progress * plan.minutes / 5) > int(before * plan.minutes / 5):
            state = {name: part.state_dict() for name, part in parts.items()}
            torch.save({**state, "step": step, "progress": progress}, checkpoint.with_suffix(".part"))
            checkpoint.with_suffix(".part").replace(checkpoint)
    return average

"""Fits the multinomial logistic model that src/grading/calibrate applies."""

import torch
from torch import Tensor
from torch.nn.utils.rnn import pad_sequence

Features = dict[str, float]

# The clips are model-labelled, so a few words that count as right are not.
MISLABELLED = 0.01
PENALTY = 0.3
# With this weight a small margin counts at face value. A kind of rival with few examples stays near it.
PRIOR_WEIGHTS = {"margin": 4.0}
# The held-out voices are better than users', so these signs of poor audio may never raise the odds of a slip.
NON_POSITIVE = {
    *("misfit", "secondMisfit", "usualMisfit", "alone", "startsBreath", "endsBreath", "endsWord", "lostOnset"),
    *("vowelLength", "faintLetter", "nearSound", "shorter", "opensRecording", "hurried"),
}


def has_wrong_sign(name: str, weight: float) -> bool:
    return weight > 0 if name in NON_POSITIVE else weight < 0 and "margin" in name.lower()


def slip_log_odds(rivals: Tensor, present: Tensor, weights: Tensor) -> Tensor:
    return (rivals @ weights).masked_fill(~present, -1e4).logsumexp(1)


def fit_weights(rival_sets: list[list[Features]], slips: list[bool], prior_odds: float) -> Features:
    """Each set has the features of each of its rivals. The odds of a slip are then multiplied by `prior_odds`."""
    names = sorted({name for rivals in rival_sets for rival in rivals for name in rival})
    tables = [torch.tensor([[rival.get(name, 0.0) for name in names] for rival in rivals]) for rivals in rival_sets]
    features = pad_sequence(tables, batch_first=True).double()
    present = features[..., names.index("bias")] == 1
    is_slip = torch.tensor(slips)
    weights = torch.zeros(len(names), dtype=torch.float64, requires_grad=True)
    penalties = torch.tensor([0 if name == "bias" else PENALTY for name in names])
    prior = torch.tensor([PRIOR_WEIGHTS.get(name, 0.0) for name in names])
    optimiser = torch.optim.LBFGS([weights], max_iter=300, line_search_fn="strong_wolfe")

    def loss() -> Tensor:
        optimiser.zero_grad()
        chance = slip_log_odds(features, present, weights).sigmoid() * (1 - MISLABELLED) + 1e-4
        total = (penalties * (weights - prior) ** 2).sum() - torch.where(is_slip, chance, 1 - chance).log().sum()
        total.backward()
        return total

    optimiser.step(loss)
    fitted = dict(zip(names, weights.tolist(), strict=True))
    if wrong := {name for name, weight in fitted.items() if has_wrong_sign(name, weight)}:
        without = [[{k: v for k, v in rival.items() if k not in wrong} for rival in rivals] for rivals in rival_sets]
        return fit_weights(without, slips, prior_odds)
    fitted["bias"] += float(torch.tensor(prior_odds).log())
    return {name: round(weight, 3) for name, weight in fitted.items()}

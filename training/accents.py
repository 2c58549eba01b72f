"""A synthetic voice cannot tell some sounds apart, so any sound of such a group is right for it."""

import torch
from torch import Tensor

from training.pronunciation import VOCABULARY

GROUPS = ["sS", "tT", "zVZ", "hH", "23", "kq", "dD", "aA", "iI", "uU"]
ALIKE = torch.tensor([[a == b or any(a in g and b in g for g in GROUPS) for b in VOCABULARY] for a in VOCABULARY])


def merged(log_probs: Tensor) -> Tensor:
    """Each sound gets the probability of its whole group."""
    return (log_probs.exp() @ ALIKE.to(log_probs) + 1e-30).log()

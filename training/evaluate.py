"""The error rate of a model's greedy decoding, with no grader in between."""

from collections.abc import Iterable

import numpy as np
from torch import Tensor

from training.model import WordsModel
from training.pronunciation import VOCABULARY, token_ids

NOT_LETTERS = {VOCABULARY.index(sound) for sound in "_aiu"}


def edit_distance(a: list[int], b: list[int]) -> int:
    steps = np.arange(len(b) + 1)
    row = steps
    for i, token in enumerate(a, 1):
        row = np.concatenate([[i], np.minimum(row[1:] + 1, row[:-1] + (np.array(b) != token))])
        row = np.minimum.accumulate(row - steps) + steps
    return int(row[-1])


def letter_error(model: WordsModel, clips: Iterable[tuple[Tensor, str]]) -> float:
    """Edits for each 100 consonants and long vowels, over (audio, sounds) pairs."""
    errors = total = 0
    for audio, sounds in clips:
        heard = model.listen(audio).argmax(1).unique_consecutive().tolist()
        said, heard = ([token for token in tokens if token not in NOT_LETTERS] for tokens in (token_ids(sounds), heard))
        errors += edit_distance(heard, said)
        total += len(said)
    return 100 * errors / max(total, 1)

"""Checks each clip's label against its sound with a trained model, and finds where its words begin."""

import json
from itertools import accumulate
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from training.corpus import PER_MS, Clip, Corpus
from training.model import DELAY_MS, FRAME_MS, WordsModel
from training.pronunciation import token_ids

# A clip is dropped when its label fits this much worse than the model's own hearing, in nats a sound.
WORST_FIT = 1.5
# A sound is reported about this long after it starts.
ONSET_MS = 50


def force(log_probs: NDArray[np.float32], tokens: list[int]) -> tuple[float, list[int]]:
    """The best CTC path through the tokens: its score, and the frame where each token starts."""
    states = np.zeros(2 * len(tokens) + 1, int)
    states[1::2] = tokens
    may_jump = np.where(states != 0, 0, -np.inf)
    scores = np.full(len(states) + 2, -np.inf)
    scores[2] = 0
    steps = []
    for frame in log_probs[:, states]:
        options = np.stack([scores[2:], scores[1:-1], scores[:-2] + may_jump])
        steps.append(options.argmax(0))
        scores[2:] = options.max(0) + frame
    state = len(states) - 1 - int(scores[-2] > scores[-1])
    score = float(scores[state + 2])
    starts = [0] * len(tokens)
    for t in reversed(range(len(steps))):
        if state % 2:
            starts[state // 2] = t
        state -= int(steps[t][state])
    return score, starts


def align(model: WordsModel, corpus: Corpus, path: Path) -> None:
    found = {}
    for clip in corpus.clips:
        log_probs = model.listen(corpus.samples(clip)).cpu().numpy()
        distinct = list(dict.fromkeys(map(tuple, clip.readings)))
        fits = [force(log_probs, token_ids("".join(words))) for words in distinct]
        reading = max(range(len(fits)), key=lambda i: fits[i][0])
        (score, starts), words = fits[reading], distinct[reading]
        firsts = [min(len(token_ids(said)), len(starts) - 1) for said in accumulate(words[:-1])]
        onsets = [max(starts[i] * FRAME_MS - ONSET_MS, starts[i - 1] * FRAME_MS + FRAME_MS // 2) for i in firsts]
        found[clip.key] = {
            "reading": reading,
            "misfit": round((float(log_probs.max(1).sum()) - score) / len(starts), 2),
            "cuts_ms": [max(0, onset - DELAY_MS) for onset in onsets],
        }
    path.write_text(json.dumps(found))


def aligned(clips: list[Clip], path: Path) -> list[Clip]:
    """The clips whose labels fit, each with the reading that was heard and its words' starts."""
    found = json.loads(path.read_text())
    kept = []
    for clip in clips:
        result = found[clip.key]
        if result["misfit"] <= WORST_FIT or clip.kind == "everyday-speech":
            clip.readings = [clip.readings[result["reading"]]]
            clip.cuts = [min(clip.end, clip.start + cut * PER_MS) for cut in result["cuts_ms"]]
            kept.append(clip)
    return kept

"""Checks each clip's label against its sound with a trained model, and finds where its words begin."""

import json
import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from itertools import accumulate
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray

from training.accents import merged
from training.corpus import PER_MS, Clip, Corpus
from training.export import listen_exported, open_exported
from training.model import DELAY_MS, FRAME_MS, flushed
from training.pronunciation import token_ids

# A clip is dropped when its label fits this much worse than the model's own hearing, in nats a sound.
WORST_FIT = {"recitation": 1, "isolated-words": 1.5, "everyday-speech": math.inf, "synthetic": 2.5}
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


def align(exported: Path, corpus: Corpus, path: Path) -> None:
    """Adds the clips that `path` lacks. On a processor, the exported model is twice as quick as the trained one."""
    found = json.loads(path.read_text()) if path.exists() else {}
    clips = [clip for clip in corpus.clips if clip.key not in found]
    session = open_exported(exported)

    def place(clip: Clip) -> dict[str, object]:
        heard = listen_exported(session, flushed(corpus.samples(clip).cpu()))
        log_probs = (merged(heard) if clip.kind == "synthetic" else heard).numpy()
        fits = [force(log_probs, token_ids("".join(words))) for words in clip.readings]
        reading = max(range(len(fits)), key=lambda i: fits[i][0])
        score, starts = fits[reading]
        misfit = (float(log_probs.max(1).sum()) - score) / len(starts)
        return {"reading": reading, "misfit": round(misfit, 2), "frames": starts}

    with ThreadPoolExecutor(torch.get_num_threads()) as pool:
        found.update(zip((clip.key for clip in clips), pool.map(place, clips), strict=True))
    path.write_text(json.dumps(found))


def aligned(clips: list[Clip], path: Path) -> list[Clip]:
    """The clips whose labels fit, each with the reading that was heard and where its words and sounds start."""
    found = json.loads(path.read_text())
    kept = []
    for clip in clips:
        result = found[clip.key]
        if result["misfit"] > WORST_FIT[clip.kind]:
            continue
        words = clip.readings[result["reading"]]
        heard = [clip.start + (frame * FRAME_MS - DELAY_MS) * PER_MS for frame in result["frames"]]
        firsts = [min(len(token_ids(said)), len(heard) - 1) for said in accumulate(words[:-1])]
        onsets = [max(heard[i] - ONSET_MS * PER_MS, heard[i - 1] + FRAME_MS // 2 * PER_MS) for i in firsts]
        cuts = [min(max(onset, clip.start), clip.end) for onset in onsets]
        kept.append(replace(clip, readings=[words], cuts=cuts, heard_at=heard))
    return kept

"""Checks each clip's label against its sound with a trained model, and finds how and where its words were said."""

import json
import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from itertools import accumulate, pairwise
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray

from training.corpus import PER_MS, Clip, Corpus
from training.export import listen_exported, open_exported
from training.model import DELAY_MS, FRAME_MS, flushed
from training.pronunciation import VOCABULARY, token_ids
from training.spelling import Pattern

# A clip is dropped when its label fits this much worse than the greedy decoding, in nats a sound.
WORST_FIT = {"recitation": 1, "isolated-words": 1.5, "everyday-speech": 2, "clips": 2}
# A sound is reported about this long after it starts.
ONSET_MS = 50
# The model drops sounds more often than it invents them, so each sound of a path gains this many nats.
SOUND_BONUS = 1.0


def forced_alignment(log_probs: NDArray[np.float32], patterns: list[Pattern]) -> tuple[float, list[str], list[int]]:
    """The best CTC path through the words: its score, each word's sounds, and the frame where each sound starts."""
    # State 0 is the opening blank. Each sound then has a state, and one for the blank after it.
    tokens, owners, sources, ends = [0], [0], [[0]], [0]
    for word, pattern in enumerate(patterns):
        for ways in pattern:
            reached = []
            for way in ways:
                last = ends
                for sound in way:
                    state = len(tokens)
                    tokens += [VOCABULARY.index(sound), 0]
                    owners += [word, word]
                    sources += [[state, *last], [state + 1, state]]
                    last = [state, state + 1]
                reached += last
            ends = sorted(set(reached))
    widest = max(map(len, sources))
    table = np.array([each + each[:1] * (widest - len(each)) for each in sources])
    states = np.arange(len(tokens))
    bonus = SOUND_BONUS * ((table != states[:, None]) & (np.array(tokens) != 0)[:, None])
    scores = np.where(states == 0, 0.0, -np.inf)
    steps = []
    for frame in log_probs[:, tokens]:
        options = scores[table] + bonus
        steps.append(options.argmax(1))
        scores = options[states, steps[-1]] + frame
    state = max(ends, key=lambda end: scores[end])
    if scores[state] == -np.inf:
        return -math.inf, [], []
    path = [state]
    for step in reversed(steps):
        path.insert(0, int(table[path[0], step[path[0]]]))
    words, starts, previous = [""] * len(patterns), [], 0
    for frame_number, (before, state) in enumerate(pairwise(path)):
        if state != before and tokens[state]:
            words[owners[state]] += VOCABULARY[tokens[state]]
            starts += [frame_number] if tokens[state] != previous else []
            previous = tokens[state]
    return float(log_probs[np.arange(len(steps)), np.array(tokens)[path[1:]]].sum()), words, starts


def align(exported: Path, corpus: Corpus, path: Path) -> list[Clip]:
    """The clips whose labels fit, with how and where their words were said. `path` caches the alignments."""
    found = json.loads(path.read_text()) if path.exists() else {}
    missing = [clip for clip in corpus.clips if clip.key not in found]
    if missing:
        session = open_exported(exported)

        def place(clip: Clip) -> dict[str, object]:
            log_probs = listen_exported(session, flushed(corpus.samples(clip).cpu())).numpy()
            score, words, starts = forced_alignment(log_probs, clip.patterns)
            misfit = (float(log_probs.max(1).sum()) - score) / max(1, len(starts))
            return {"words": words, "misfit": round(misfit, 2), "frames": starts}

        with ThreadPoolExecutor(torch.get_num_threads()) as pool:
            found.update(zip((clip.key for clip in missing), pool.map(place, missing), strict=True))
        path.write_text(json.dumps(found))
    kept = []
    for clip in corpus.clips:
        result = found[clip.key]
        # A clip from a word list has a trusted label. A bad fit there means a hard voice, so the clip is kept.
        is_listed_word = clip.first_word is None and len(clip.patterns) <= 2
        if (result["misfit"] > WORST_FIT[clip.kind] and not is_listed_word) or not result["frames"]:
            continue
        heard = [clip.start + (frame * FRAME_MS - DELAY_MS) * PER_MS for frame in result["frames"]]
        firsts = [min(len(token_ids(said)), len(heard) - 1) for said in accumulate(result["words"][:-1])]
        onsets = [max(heard[i] - ONSET_MS * PER_MS, heard[i - 1] + FRAME_MS // 2 * PER_MS) for i in firsts]
        cuts = [min(max(onset, clip.start), clip.end) for onset in onsets]
        kept.append(replace(clip, words=result["words"], cuts=cuts, heard_at=heard, misfit=result["misfit"]))
    return kept

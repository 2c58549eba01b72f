"""Takes by the held-out voices, made as rough as users' are, with filters that training never uses."""

import json
import random
import subprocess
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from training.calibration.slips import Slips, is_plain, join_at, omission
from training.corpus import Clip, Corpus
from training.examples import FADE_SAMPLES, Examples
from training.export import open_exported
from training.features import SAMPLE_RATE

SHARES = {"recitation": 0.8, "clips": 0.17, "everyday-speech": 0.03}
# Spans in a random order, in which a slip cannot be told by knowing the text. The rest are whole clips.
SHUFFLED_SHARE = 0.15
# Of the takes of whole breaths, these have slips in their audio. The others get theirs in the expected text.
SPLICED_SHARE = 0.5
# Stricter than for training: a wrong label here would teach the grader to forgive plain slips.
WORST_FIT = 0.5
# A noise gate takes away the plosives that open breaths, and a recording that starts late loses any first sound.
PLOSIVES = set("btdkqTDj")
GATED_EVERY = 2
LATE_EVERY = 5
TAKE_SAMPLES = 14 * SAMPLE_RATE
RAW = ["-f", "f32le", "-ar", str(SAMPLE_RATE), "-ac", "1"]


def roughened(audio: NDArray[np.float32], chance: random.Random) -> bytes:
    noise = np.random.default_rng(chance.getrandbits(32)).normal(size=len(audio))
    noise = np.convolve(noise, np.ones(chance.choice([1, 4, 16])), "same")
    audio = (0.06 * (audio / audio.std() + noise / noise.std() * 10 ** (chance.uniform(-45, -12) / 20))).astype(
        np.float32
    )
    filters = [
        (0.6, f"asetrate={int(SAMPLE_RATE * chance.uniform(0.88, 1.4))},aresample={SAMPLE_RATE}"),
        (0.4, f"atempo={chance.uniform(1, 1.4):.2f}"),
        (0.4, f"highpass={chance.randint(100, 400)},lowpass={chance.randint(2500, 6000)}"),
        (0.2, f"aecho=0.8:0.9:{chance.randint(8, 25)}|{chance.randint(30, 70)}:0.4|0.25"),
        (0.3, f"afftdn=nr={chance.randint(12, 30)}:nf={chance.randint(-40, -25)}"),
        (0.2, f"agate=threshold={chance.uniform(0.01, 0.04):.3f}:ratio=4"),
    ]
    chain = ",".join(["anull", *(each for share, each in filters if chance.random() < share)])
    command = ["ffmpeg", "-v", "error", *RAW, "-i", "-", "-af", chain, *RAW, "-"]
    return bytes(subprocess.run(command, input=audio.tobytes(), capture_output=True, check=True).stdout)


def write_takes(corpus: Corpus, held_out: list[Clip], words_model: Path, count: int, folder: Path) -> None:
    clips = [clip for clip in held_out if clip.misfit <= WORST_FIT]
    examples = Examples(corpus, clips)
    slips = Slips([clip for clip in clips if clip.kind == "recitation"])
    model = open_exported(words_model)
    chance = examples.random
    kinds = [kind for kind in SHARES if kind in examples.voices]
    takes: list[dict[str, object]] = []
    while len(takes) < count:
        kind = chance.choices(kinds, [SHARES[each] for each in kinds])[0]
        is_whole = chance.random() > SHUFFLED_SHARE
        placed = examples.spans(kind, TAKE_SAMPLES, whole=is_whole)
        if not placed:
            continue
        is_spliced = is_whole and kind == "recitation" and chance.random() < SPLICED_SHARE
        rows: list[tuple[int, int, int]] = []
        words: list[str | int] = []
        slipped, added = [], 0
        for at, span in placed:
            is_late = not rows and not is_spliced and span.starts_breath and len(takes) % LATE_EVERY == 0
            is_gated = span.starts_breath and span.sounds[:1] in PLOSIVES and len(takes) % GATED_EVERY == 0
            pieces = [(min(join_at(span.clip, 0), span.end - 1) if is_late or is_gated else span.start, span.end)]
            slip = slips.draw(span.clip, chance) if is_spliced else None
            if is_spliced and not (slip and is_plain(slip, span.clip, corpus, model)):
                slip = omission(span.clip)
            if slip:
                slipped.append(len(words) + slip.word)
                pieces = slip.pieces
            to = 0 if is_late else at + added
            for start, end in pieces:
                rows.append((to, start, end - start + FADE_SAMPLES))
                to += end - start
            added = to - at - (span.end - span.start)
            first = span.clip.first_word
            words += [span.clip.words[i] if first is None else first + i for i in span.words if span.clip.words[i]]
        audio = examples.join(rows, 1, rows[-1][0] + rows[-1][2] + SAMPLE_RATE // 4)[0].numpy()
        file = f"{kind}-{len(takes)}.f32"
        (folder / file).write_bytes(roughened(audio, chance))
        takes.append({"file": file, "words": words, "slips": slipped})
    (folder / "takes.json").write_text(json.dumps(takes))

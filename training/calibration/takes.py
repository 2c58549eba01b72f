"""Takes by the held-out voices, made as rough as users' are, with filters that training never uses."""

import json
import random
import subprocess
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from training.corpus import Clip, Corpus
from training.examples import Examples, Span
from training.features import SAMPLE_RATE

SHARES = {"recitation": 0.8, "clips": 0.17, "everyday-speech": 0.03}
# Spans in a random order, in which a slip cannot be told by knowing the text. The rest are whole clips.
SHUFFLED_SHARE = 0.3
# Stricter than for training: a wrong label here would teach the grader to forgive plain slips.
WORST_FIT = 0.5
PLOSIVES = set("btdkqTDj")
CLIPPED_EVERY = 2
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


def start_of(span: Span, take: int) -> int:
    """A recording that starts late, or a noise gate, can take away a breath's first plosive."""
    is_clipped = span.starts_breath and span.sounds[:1] in PLOSIVES and take % CLIPPED_EVERY == 0
    return min(span.clip.heard_at[0] + SAMPLE_RATE // 50, span.end - 1) if is_clipped else span.start


def write_takes(corpus: Corpus, held_out: list[Clip], count: int, folder: Path) -> None:
    examples = Examples(corpus, [clip for clip in held_out if clip.misfit <= WORST_FIT])
    chance = examples.random
    kinds = [kind for kind in SHARES if kind in examples.voices]
    takes: list[dict[str, object]] = []
    while len(takes) < count:
        kind = chance.choices(kinds, [SHARES[each] for each in kinds])[0]
        placed = examples.spans(kind, TAKE_SAMPLES, whole=chance.random() > SHUFFLED_SHARE)
        if not placed:
            continue
        rows = [(at, start_of(span, len(takes)), span.end - start_of(span, len(takes))) for at, span in placed]
        audio = examples.join(rows, 1, rows[-1][0] + rows[-1][2] + SAMPLE_RATE // 4)[0].numpy()
        file = f"{kind}-{len(takes)}.f32"
        (folder / file).write_bytes(roughened(audio, chance))
        words = [
            span.clip.words[i] if span.clip.first_word is None else span.clip.first_word + i
            for _, span in placed
            for i in span.words
        ]
        takes.append({"file": file, "words": [word for word in words if word != ""]})
    (folder / "takes.json").write_text(json.dumps(takes))

"""Writes a corpus of synthetic voices saying made-up words. Run it again with more voices to add to it."""

import argparse
import random
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

import numpy as np
import soundfile
import soxr
import torch

from training.corpus import PER_MS
from training.features import SAMPLE_RATE
from training.synthesis.babble import made_up_phrase
from training.synthesis.speakers import kokoro, piper

SECONDS_A_VOICE = 30
# Both synthesisers pad with silence, which examples have their own ways to add.
QUIET = 0.02
MARGIN = 60 * PER_MS


def record(folder: Path, kokoro_voices: Path, number: int) -> str:
    """One voice's file, and its rows of the table. Every third is Piper's, which is quick but has two speakers."""
    name = f"synthetic-{number}"
    rows = folder / "rows" / f"{name}.tsv"
    if not rows.exists():
        dice = random.Random(number)
        speaker = piper(dice) if number % 3 == 0 else kokoro(kokoro_voices, dice)
        audio, lines = np.zeros(0, np.float32), []
        while len(audio) < SECONDS_A_VOICE * SAMPLE_RATE:
            words = made_up_phrase(dice, speaker.lacking)
            said = soxr.resample(speaker.say(words), speaker.sample_rate, SAMPLE_RATE)
            loud = np.flatnonzero(np.abs(said) > QUIET * np.abs(said).max())
            start, audio = len(audio), np.concatenate([audio, said[max(0, loud[0] - MARGIN) : loud[-1] + MARGIN]])
            lines.append(f"{name}\t{start // PER_MS}\t{len(audio) // PER_MS}\t{' '.join(words)}\n")
        soundfile.write(folder / "audio" / f"{name}.opus", audio * 0.8, SAMPLE_RATE, format="OGG", subtype="OPUS")
        rows.write_text("".join(lines))
    return rows.read_text()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.synthesis", description=__doc__)
    parser.add_argument("folder", type=Path)
    parser.add_argument("--kokoro-voices", type=Path, required=True, help="the voices folder of npm's kokoro-js")
    parser.add_argument("--voices", type=int, default=150)
    options = parser.parse_args()
    for part in ("audio", "rows"):
        (options.folder / part).mkdir(parents=True, exist_ok=True)
    with ThreadPoolExecutor(torch.get_num_threads()) as pool:
        rows = "".join(pool.map(partial(record, options.folder, options.kokoro_voices), range(options.voices)))
    (options.folder / "synthetic.tsv").write_text("voice\tstart_ms\tend_ms\tsounds\n" + rows)


if __name__ == "__main__":
    main()

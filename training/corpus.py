"""Reads a corpus folder: docs/model.md gives its format."""

import csv
import hashlib
import zlib
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from itertools import product
from pathlib import Path

import numpy as np
import soundfile
import torch
from torch import Tensor

from training import pronunciation
from training.features import SAMPLE_RATE
from training.spelling import Pattern, patterns_of

PER_MS = SAMPLE_RATE // 1000
KINDS = ("recitation", "isolated-words", "everyday-speech", "clips")
# Never trained on, so that the calibration can be fitted on them. So is one in four of the speakers that a table names.
HELD_OUT = {"ali-jaber", "idrees-abkar", "fares-abbad", "hadith", "common-voice"}


@dataclass
class Clip:
    key: str
    voice: str
    kind: str
    held_out: bool
    # Samples of the corpus's audio, all voices end to end.
    start: int
    end: int
    # The ways in which each word may have been said.
    patterns: list[Pattern]
    # For Quran text, the place of its first word among all the Quran's.
    first_word: int | None = None
    # Once it is aligned: the sounds of each word, where each word after the first begins, and where each sound is.
    words: list[str] = field(default_factory=list)
    cuts: list[int] = field(default_factory=list)
    heard_at: list[int] = field(default_factory=list)
    # How much worse its label fits than the aligning model's greedy decoding, in nats a sound.
    misfit: float = 0


@dataclass
class Corpus:
    audio: Tensor
    clips: list[Clip]

    def samples(self, clip: Clip) -> Tensor:
        return self.audio[clip.start : clip.end] / 32768


def decode(file: Path) -> bytes:
    audio, rate = soundfile.read(file, dtype="float32")
    if rate != SAMPLE_RATE or audio.ndim != 1:
        raise ValueError(f"{file} must be mono, encoded from 16 kHz audio")
    return bytes((audio.clip(-1, 1) * 32767).astype(np.int16))


def decoded(files: list[Path], cache: Path) -> Tensor:
    """The files end to end, mapped from disk so that several runs share one copy."""
    name = hashlib.sha256(b"".join(hashlib.sha256(file.read_bytes()).digest() for file in files)).hexdigest()[:16]
    joined = cache / f"{name}.pcm"
    if not joined.exists():
        cache.mkdir(parents=True, exist_ok=True)
        with ThreadPoolExecutor() as pool, joined.with_suffix(".part").open("wb") as part:
            part.writelines(pool.map(decode, files))
        joined.with_suffix(".part").rename(joined)
    return torch.from_numpy(np.memmap(joined, np.int16, "c"))


def label(kind: str, row: dict[str, str]) -> tuple[list[Pattern], int | None]:
    if "text" in row:
        return patterns_of(row["text"]), None
    words, places = pronunciation.quran()
    first, last = (places[row[edge if kind == "recitation" else "word"]] for edge in ("first_word", "last_word"))
    readings = (pronunciation.breath(words[first : last + 1], pausal=pausal) for pausal in (True, False))
    return [[list(dict.fromkeys(ways))] for ways in zip(*readings, strict=True)], first


def audio_files(folder: Path) -> list[Path]:
    files = sorted((folder / "audio").glob("*.opus"))
    if not files:
        raise FileNotFoundError(f"{folder} has no audio/*.opus")
    return files


def load_corpus(folders: list[Path], cache: Path) -> Corpus:
    files = [file for folder in folders for file in audio_files(folder)]
    lengths = [soundfile.info(file).frames for file in files]
    offsets = dict(zip(files, np.cumsum([0, *lengths]).tolist(), strict=False))
    clips = []
    for folder, kind in product(folders, KINDS):
        table = folder / f"{kind}.tsv"
        lines = table.read_text().splitlines() if table.exists() else []
        for row in csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE):
            file = folder / "audio" / f"{row['voice']}.opus"
            start, end = (offsets[file] + int(row[edge]) * PER_MS for edge in ("start_ms", "end_ms"))
            speaker = row.get("speaker", "")
            # Two folders may hold voices of the same name.
            voice = f"{row['voice']}@{offsets[file]}/{speaker}"
            held_out = row["voice"] in HELD_OUT or (speaker != "" and zlib.crc32(speaker.encode()) % 4 == 0)
            patterns, first_word = label(kind, row)
            if patterns:
                clips.append(
                    Clip(f"{voice}@{row['start_ms']}", voice, kind, held_out, start, end, patterns, first_word)
                )
    return Corpus(decoded(files, cache), clips)

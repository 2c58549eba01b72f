"""Reads a corpus folder: docs/model.md gives its format."""

import csv
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from itertools import product
from pathlib import Path

import numpy as np
import soundfile
import torch
from numpy.typing import NDArray
from torch import Tensor

from training import pronunciation
from training.features import SAMPLE_RATE

PER_MS = SAMPLE_RATE // 1000
KINDS = ("recitation", "isolated-words", "everyday-speech", "synthetic")
# Never trained on, so that thresholds and calibrations can be set on them.
HELD_OUT = {"ali-jaber", "idrees-abkar", "fares-abbad"}


@dataclass
class Clip:
    key: str
    voice: str
    kind: str
    # Samples of the corpus's audio, all voices end to end.
    start: int
    end: int
    # The sounds of each word. A second reading, if there is one, differs in the last word's ending.
    readings: list[list[str]]
    # Where each word after the first begins, once the clip has been aligned.
    cuts: list[int] = field(default_factory=list)
    # And where each of its sounds was heard.
    heard_at: list[int] = field(default_factory=list)

    @property
    def words(self) -> list[str]:
        return self.readings[0]


@dataclass
class Corpus:
    audio: Tensor
    clips: list[Clip]

    def samples(self, clip: Clip) -> Tensor:
        return self.audio[clip.start : clip.end] / 32768


def decode(file: Path, cache: Path) -> NDArray[np.int16]:
    decoded = cache / f"{file.stem}-{file.stat().st_size}.npy"
    if not decoded.exists():
        audio, rate = soundfile.read(file, dtype="float32")
        if rate != SAMPLE_RATE or audio.ndim != 1:
            raise ValueError(f"{file} must be mono, encoded from 16 kHz audio")
        cache.mkdir(parents=True, exist_ok=True)
        np.save(cache / f"{file.stem}.part.npy", (audio.clip(-1, 1) * 32767).astype(np.int16))
        (cache / f"{file.stem}.part.npy").rename(decoded)
    samples: NDArray[np.int16] = np.load(decoded)
    return samples


def readings(kind: str, row: dict[str, str]) -> list[list[str]]:
    words, places = pronunciation.quran()
    if kind == "synthetic":
        return [row["sounds"].split()]
    if kind == "everyday-speech":
        return [[pronunciation.everyday(row["text"])]]
    if kind == "isolated-words":
        return [pronunciation.breath([words[places[row["word"]]]], pausal=pausal) for pausal in (False, True)]
    said = words[places[row["first_word"]] : places[row["last_word"]] + 1]
    return [pronunciation.breath(said, pausal=pausal) for pausal in (True, False)]


def audio_files(folder: Path) -> list[Path]:
    files = sorted((folder / "audio").glob("*.opus"))
    if not files:
        raise FileNotFoundError(f"{folder} has no audio/*.opus")
    return files


def load_corpus(folders: list[Path], cache: Path) -> Corpus:
    files = [file for folder in folders for file in audio_files(folder)]
    with ThreadPoolExecutor() as pool:
        voices = list(pool.map(lambda file: decode(file, cache), files))
    offsets = dict(zip((file.stem for file in files), np.cumsum([0, *map(len, voices)]).tolist(), strict=False))
    clips = []
    for folder, kind in product(folders, KINDS):
        table = folder / f"{kind}.tsv"
        for row in csv.DictReader(table.read_text().splitlines() if table.exists() else [], delimiter="\t"):
            start, end = (offsets[row["voice"]] + int(row[edge]) * PER_MS for edge in ("start_ms", "end_ms"))
            voice = row["voice"] + row.get("speaker", "")
            clips.append(Clip(f"{row['voice']}@{row['start_ms']}", voice, kind, start, end, readings(kind, row)))
    return Corpus(torch.from_numpy(np.concatenate(voices)), clips)

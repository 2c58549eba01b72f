"""Draws training examples: spans of one voice joined in memory, so that the text cannot predict what comes next."""

import random
from collections import defaultdict
from dataclasses import dataclass
from typing import NamedTuple

import torch
from torch import Tensor

from training.corpus import Clip, Corpus
from training.features import HOP, SAMPLE_RATE, WINDOW
from training.model import EXTRA_MELS, MELS_PER_CHUNK
from training.pronunciation import token_ids

EXAMPLE_CHUNKS = 16
# Mel frames left empty at an example's end, since the head reports each sound this much later.
END_MARGIN_MELS = 16
FASTEST_SOUNDS_A_SECOND = 15
FADE_SAMPLES = 80
KIND_SHARES = {"recitation": 0.56, "isolated-words": 0.05, "everyday-speech": 0.03, "clips": 0.35, "silence": 0.01}


class Span(NamedTuple):
    start: int
    end: int
    clip: Clip
    words: range

    @property
    def sounds(self) -> str:
        return "".join(self.clip.words[i] for i in self.words)

    @property
    def starts_breath(self) -> bool:
        return self.words.start == 0

    @property
    def ends_breath(self) -> bool:
        return self.words.stop == len(self.clip.words)


@dataclass
class Batch:
    audio: Tensor
    # Source frames for each frame of the example: 2 is twice as fast.
    tempo: Tensor
    targets: Tensor
    target_lengths: Tensor
    mel_frames: int
    # For each example, its spans and the sample at which each starts.
    placed: list[list[tuple[int, Span]]]


def voice_weights(voices: list[list[Clip]]) -> list[float]:
    """Sampling weights, which grow slowly with a voice's vocabulary, so that no long or repetitive voice dominates."""
    return [len({word for clip in clips for word in clip.words}) ** 0.7 for clips in voices]


class Examples:
    def __init__(self, corpus: Corpus, clips: list[Clip]) -> None:
        self.audio = corpus.audio
        self.random = random.Random(0)
        self.voices: dict[str, dict[str, list[Clip]]] = defaultdict(lambda: defaultdict(list))
        for clip in clips:
            self.voices[clip.kind][clip.voice].append(clip)
        self.kinds = [*self.voices, "silence"]
        self.weights = {kind: voice_weights(list(voices.values())) for kind, voices in self.voices.items()}

    def span(self, clip: Clip, max_words: int) -> Span:
        count = len(clip.words)
        if not clip.cuts or max_words >= count:
            return Span(clip.start, clip.end, clip, range(count))
        # Drawn past both ends and then clamped, so that more spans start or end at a breath.
        first = min(max(self.random.randint(-1, count - max_words + 1), 0), count - max_words)
        last = first + max_words
        edges = [clip.start, *clip.cuts, clip.end]
        return Span(edges[first], edges[last], clip, range(first, last))

    def spans(self, kind: str, room: int, *, whole: bool = False) -> list[tuple[int, Span]]:
        """Spans of one voice, each with its place in an example of `room` samples."""
        if kind == "silence":
            return []
        clips = self.random.choices(list(self.voices[kind].values()), self.weights[kind])[0]
        max_words = self.random.choice([2, 3, 5, 12])
        hesitation = self.random.choice([0, 0, 0.1, 0.5])
        at = int(self.random.expovariate(4) * SAMPLE_RATE * self.random.randint(0, 1))
        placed: list[tuple[int, Span]] = []
        for _ in range(24):
            clip = self.random.choice(clips)
            span = self.span(clip, len(clip.words) if whole else self.random.randint(1, max_words))
            pauses = placed and (placed[-1][1].ends_breath or span.starts_breath or self.random.random() < hesitation)
            start = at + (int(self.random.expovariate(5) * SAMPLE_RATE) if pauses else 0)
            if 0 < span.end - span.start <= room - start:
                placed.append((start, span))
                at = start + span.end - span.start - FADE_SAMPLES
        return placed

    def batch(self, size: int, chunks: int = EXAMPLE_CHUNKS) -> Batch:
        mel_frames = chunks * MELS_PER_CHUNK + EXTRA_MELS
        # Learners recite much faster than the corpus does, so an example may be made from up to twice its length.
        samples = 2 * mel_frames * HOP + WINDOW
        rows, tempos, targets, examples = [], [], [], []
        kinds = self.random.choices(self.kinds, [KIND_SHARES[kind] for kind in self.kinds], k=size)
        for row, kind in enumerate(kinds):
            tempo = self.random.choice([1.0, self.random.uniform(0.85, 1.3), self.random.uniform(1.2, 2.0)])
            placed = self.spans(kind, int((mel_frames - END_MARGIN_MELS) * tempo * HOP))
            tokens = token_ids("".join(span.sounds for _, span in placed))
            seconds = sum(span.end - span.start for _, span in placed) / SAMPLE_RATE
            while tempo > 1 and tokens and len(tokens) * tempo / seconds > FASTEST_SOUNDS_A_SECOND:
                tempo = max(1, tempo * 0.85)
                room = (mel_frames - END_MARGIN_MELS) * tempo * HOP
                placed = [(at, span) for at, span in placed if at + span.end - span.start <= room]
                tokens = token_ids("".join(span.sounds for _, span in placed))
                seconds = sum(span.end - span.start for _, span in placed) / SAMPLE_RATE
            rows += [(row * samples + at, span.start, span.end - span.start) for at, span in placed]
            tempos.append(tempo)
            targets.append(tokens)
            examples.append(placed)
        device = self.audio.device
        return Batch(
            self.join(rows, size, samples),
            torch.tensor(tempos, device=device),
            torch.tensor([token for tokens in targets for token in tokens], dtype=torch.long, device=device),
            torch.tensor([len(tokens) for tokens in targets]),
            mel_frames,
            examples,
        )

    def join(self, rows: list[tuple[int, int, int]], size: int, samples: int) -> Tensor:
        """Copies each (destination, source, length) into silence, faded at both ends."""
        device = self.audio.device
        total = sum(length for _, _, length in rows)
        table = torch.tensor(rows, dtype=torch.long, device=device).view(-1, 3)
        span = torch.repeat_interleave(table[:, 2], output_size=total)
        within = torch.arange(total, device=device) - (table[:, 2].cumsum(0) - table[:, 2])[span]
        fade = (torch.minimum(within, table[span, 2] - within) / FADE_SAMPLES).clamp(max=1)
        sources = (table[span, 1] + within).clamp(max=len(self.audio) - 1)
        joined = torch.zeros(size * samples, device=device)
        return joined.index_add_(0, table[span, 0] + within, self.audio[sources] * fade / 32768).view(size, -1)

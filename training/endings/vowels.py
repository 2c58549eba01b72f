"""Every short vowel of the corpus is an example, wherever it is in its word."""

from collections import Counter
from collections.abc import Iterator

import torch
from torch import Tensor

from training.augment.batch import augmented_mels
from training.corpus import PER_MS, Clip, Corpus
from training.endings.model import RECEPTIVE_FIELD, STRIDE, VOWELS, EndingsModel
from training.examples import Batch
from training.features import HOP, WINDOW
from training.model import DELAY_MS, FRAME_MS
from training.pronunciation import VOCABULARY, token_ids

# An output frame's receptive field ends this many samples after the frame starts.
AHEAD_SAMPLES = (FRAME_MS + DELAY_MS) * PER_MS
BEHIND_SAMPLES = (RECEPTIVE_FIELD - 1) * HOP + WINDOW - AHEAD_SAMPLES
MAX_WEIGHT = 4


def vowels_of(clip: Clip) -> Iterator[tuple[int, str, int]]:
    """Where each was heard, the sound before it, and its place in VOWELS."""
    sounds = [VOCABULARY[token] for token in token_ids("".join(clip.words))]
    for at, before, sound in zip(clip.heard_at[1:], sounds, sounds[1:], strict=False):
        if sound in VOWELS:
            yield at, before, VOWELS.index(sound)


class BalancedLoss:
    """Weights the three vowels equally after each consonant, so that the model cannot guess from the consonant."""

    def __init__(self, clips: list[Clip]) -> None:
        pairs = Counter((before, vowel) for clip in clips for _, before, vowel in vowels_of(clip))
        self.weights = {
            (before, vowel): min(MAX_WEIGHT, sum(pairs[before, each] for each in range(3)) / 3 / count)
            for (before, vowel), count in pairs.items()
        }

    def __call__(self, model: EndingsModel, batch: Batch) -> Tensor:
        mels, sources = augmented_mels(batch, model.features)
        log_probs = model(mels)
        # A batch may have no vowel, and must still have a gradient.
        loss: Tensor = log_probs.sum() * 0
        for row, placed in enumerate(batch.placed):
            found = [
                ((start + at - span.start - WINDOW // 2) // HOP, vowel, self.weights[before, vowel])
                for start, span in placed
                for at, before, vowel in vowels_of(span.clip)
                if span.start <= at < span.end
            ]
            heard, vowels, weights = torch.tensor(found, device=mels.device).view(-1, 3).T.contiguous()
            centres = torch.searchsorted(sources[row], heard.long())
            frames = ((centres - (BEHIND_SAMPLES - WINDOW // 2) / HOP) / STRIDE).round().long()
            inside = (frames >= 0) & (frames < log_probs.shape[1])
            loss = loss - (log_probs[row, frames[inside], vowels[inside].long()] * weights[inside]).sum()
        return loss


@torch.no_grad()
def vowel_error(model: EndingsModel, corpus: Corpus, clips: list[Clip]) -> float:
    """The percentage that it gets wrong, as a mean over the three vowels."""
    found = [(at, vowel) for clip in clips for at, _, vowel in vowels_of(clip) if at >= BEHIND_SAMPLES]
    audio = torch.stack([corpus.audio[at - BEHIND_SAMPLES : at + AHEAD_SAMPLES] for at, _ in found]) / 32768
    heard = torch.cat([model(model.features(model.features.power(part)))[:, 0] for part in audio.split(256)]).argmax(1)
    said = torch.tensor([vowel for _, vowel in found], device=heard.device)
    return sum(100 * float((heard[said == vowel] != vowel).float().mean()) for vowel in range(3)) / 3

"""Makes slips in the audio. A changed letter comes from the same voice saying it between the same two sounds."""

import random
import re
from bisect import bisect
from collections.abc import Iterator
from itertools import accumulate
from typing import NamedTuple

import onnxruntime
import torch
from torch.nn import functional

from training import pronunciation
from training.corpus import PER_MS, Clip, Corpus
from training.export import listen_exported
from training.model import flushed
from training.pronunciation import CONSONANTS, VOCABULARY, token_ids

# Medium forgives a change within one of these groups, so it is no slip.
SIMILAR_LETTERS = ["sSv", "tT", "zVZ", "hH", "23", "kq", "dD"]
# Each pattern's group may be replaced by any of its sounds.
AFFIX_SLIPS = {
    "other conjunction": (r"^([wf])a..", ["w", "f"]),
    "added conjunction": (r"^()(?![wf]a).[aiuAIU]", ["wa", "fa"]),
    "dropped conjunction": (r"^([wf]a).[aiuAIU]", [""]),
    "person": (r"^(?:wa|fa|l[ai])?([ytn])[au]...", ["y", "t", "n"]),
    "pronoun": (r"..([hk])umu?$", ["h", "k"]),
}
# A join lies this long after a sound is reported, which is within that sound.
JOIN_MS = 20
# In nats.
PLAIN_MARGIN = 3


class Slip(NamedTuple):
    word: int
    # The whole clip as it now sounds, and the stretches of the corpus's audio that make it.
    sounds: str
    pieces: list[tuple[int, int]]


def as_heard(sounds: str) -> str:
    return "".join(VOCABULARY[token] for token in token_ids(sounds))


def join_at(clip: Clip, sound: int) -> int:
    """Sound -1 is the start of the clip."""
    return clip.start if sound < 0 else min(max(clip.heard_at[sound] + JOIN_MS * PER_MS, clip.start), clip.end)


class Slips:
    def __init__(self, clips: list[Clip]) -> None:
        self.voices: dict[str, list[Clip]] = {}
        for clip in clips:
            self.voices.setdefault(clip.voice, []).append(clip)
        # "^" stands for the start of a breath.
        self.sounds = {voice: ["^" + as_heard("".join(c.words)) for c in own] for voice, own in self.voices.items()}
        words = set(pronunciation.quran()[0])
        self.lexicon = {pronunciation.breath([word], pausal=pausal)[0] for word in words for pausal in (True, False)}

    def draw(self, clip: Clip, chance: random.Random) -> Slip | None:
        """Each kind of slip that can be made in the clip is as likely."""
        by_kind: dict[str, list[Slip]] = {}
        for word in range(len(clip.words)):
            for kind, slip in self.slips_in(clip, word, chance):
                by_kind.setdefault(kind, []).append(slip)
        return chance.choice(chance.choice(list(by_kind.values()))) if by_kind else None

    def edits(self, word: str) -> Iterator[tuple[str, int, int, str]]:
        """Each slip's kind, the sounds of the word that it replaces, and what it puts there."""
        for kind, (pattern, others) in AFFIX_SLIPS.items():
            if found := re.search(pattern, word):
                yield from ((kind, *found.span(1), other) for other in others if other != found[1])
        for i, sound in enumerate(word):
            alike = next((group for group in SIMILAR_LETTERS if sound in group), sound)
            for other in CONSONANTS if sound in CONSONANTS else []:
                if other not in alike and word[:i] + other + word[i + 1 :] in self.lexicon:
                    yield "consonant", i, i + 1, other

    def slips_in(self, clip: Clip, word: int, chance: random.Random) -> Iterator[tuple[str, Slip]]:
        """The slips in a word that this voice has the sounds for, each with its kind."""
        own, breaths = "^" + as_heard("".join(clip.words)), self.sounds[clip.voice]
        starts, said = [0, *accumulate(map(len, breaths))], "".join(breaths)
        offset = len(as_heard("".join(clip.words[: word + 1]))) - len(clip.words[word])
        for kind, first, last, other in self.edits(clip.words[word]):
            before, after = offset + first, offset + last + 1
            wanted = own[before] + other + own[after : after + 1]
            places = [found.start() for found in re.finditer(re.escape(wanted), said)]
            if places and after < len(own):
                place = chance.choice(places)
                number = bisect(starts, place) - 1
                source, sound = self.voices[clip.voice][number], place - starts[number] - 1
                pieces = [
                    (clip.start, join_at(clip, before - 1)),
                    (join_at(source, sound), join_at(source, sound + len(wanted) - 1)),
                    (join_at(clip, after - 1), clip.end),
                ]
                yield kind, Slip(word, own[1 : before + 1] + other + own[after:], pieces)


def omission(clip: Clip) -> Slip | None:
    """The clip without its shortest word, whose absence is the hardest to hear."""
    if len(clip.words) < 3:
        return None
    word = clip.words.index(min(clip.words, key=len))
    edges = [clip.start, *clip.cuts, clip.end]
    sounds = "".join(clip.words[:word] + clip.words[word + 1 :])
    return Slip(word, sounds, [(clip.start, edges[word]), (edges[word + 1], clip.end)])


def is_plain(slip: Slip, clip: Clip, corpus: Corpus, model: onnxruntime.InferenceSession) -> bool:
    """A join can land a sound early or late. Such a slip is heard as the text even before the take is roughened."""
    audio = torch.cat([corpus.audio[start:end] for start, end in slip.pieces]) / 32768
    log_probs = listen_exported(model, flushed(audio))

    def misfit(sounds: str) -> float:
        targets = torch.tensor(token_ids(sounds))
        lengths = torch.tensor(len(log_probs)), torch.tensor(len(targets))
        return float(functional.ctc_loss(log_probs, targets, *lengths, reduction="sum"))

    return misfit("".join(clip.words)) - misfit(slip.sounds) >= PLAIN_MARGIN

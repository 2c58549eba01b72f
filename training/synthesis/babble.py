"""Made-up words with the shapes of Arabic ones. They mean nothing, so they cannot be learnt by heart."""

import random
import re
from collections import defaultdict
from functools import cache

from training.pronunciation import quran

VOWELS = "aiuAIU"
# No synthesiser here has a glottal stop that it can put beside a consonant.
UNSAYABLE = re.compile(f"[^{VOWELS}][23]|[23]([^{VOWELS}]|$)")


@cache
def followers() -> dict[str, list[str]]:
    """The sounds that follow each pair in the Quran's distinct words. A space is a word's edge."""
    table = defaultdict(list)
    for sounds in sorted({word.starting_onset + word.stem + word.plain_ending for word in quran()[0]}):
        padded = f"  {sounds} "
        for i in range(len(sounds) + 1):
            table[padded[i : i + 2]].append(padded[i + 2])
    return table


def made_up_word(dice: random.Random) -> str:
    word = "  " + dice.choice(followers()["  "])
    while not word.endswith(" "):
        word += dice.choice(followers()[word[-2:]])
    return word.strip()


def made_up_phrase(dice: random.Random, lacking: str) -> list[str]:
    """A few words without the sounds that a speaker lacks."""
    words: list[str] = []
    count = dice.randint(2, 7)
    while len(words) < count:
        word = made_up_word(dice)
        before = words[-1][-1] if words else ""
        if 2 <= len(word) <= 11 and not set(word) & set(lacking) and not UNSAYABLE.search(before + word):
            words.append(word)
    return words

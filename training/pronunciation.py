"""Reads the pronunciation table that the grader uses too."""

import json
from functools import cache
from pathlib import Path
from typing import NamedTuple

TABLE = Path(__file__).parents[1] / "src/quran/data/pronunciation.json"
CONSONANTS = "2btvjHxdVrzscSDTZ3gfqklmnhwy"
# CTC's blank comes first.
VOCABULARY = "_" + CONSONANTS + "aiuAIU"


class Entry(NamedTuple):
    """A word sounds as one onset, then the stem, then one ending."""

    starting_onset: str
    joined_onset: str
    stem: str
    joined_ending: str
    pausal_ending: str
    # The word read out in full, with nothing lost to the next one, as a learner without tajweed says it.
    plain_ending: str
    last_vowel: str


@cache
def quran() -> tuple[list[Entry], dict[str, int]]:
    """Every word in order, in its usual reading, and the place in that list of each `surah:ayah:word`."""
    table = json.loads(TABLE.read_text())
    entries = [Entry(*entry.split("|")[0].split(",")) for entry in table["entries"]]
    words: list[Entry] = []
    places = {}
    for surah, ayahs in enumerate(table["ayahs"], 1):
        for ayah, numbers in enumerate(ayahs, 1):
            for index, number in enumerate(numbers.split(), 1):
                places[f"{surah}:{ayah}:{index}"] = len(words)
                words.append(entries[int(number)])
    return words, places


def breath(words: list[Entry], *, pausal: bool = True) -> list[str]:
    """How each word sounds when they are said in one breath."""
    onsets = [words[0].starting_onset] + [word.joined_onset for word in words[1:]]
    last = words[-1].pausal_ending if pausal else words[-1].plain_ending
    endings = [word.joined_ending for word in words[:-1]] + [last]
    return [onset + word.stem + ending for onset, word, ending in zip(onsets, words, endings, strict=True)]


def token_ids(sounds: str) -> list[int]:
    """A sound that ends one word and starts the next is heard once."""
    return [VOCABULARY.index(sound) for i, sound in enumerate(sounds) if i == 0 or sound != sounds[i - 1]]

"""Writes the pronunciation table that training and grading share. docs/grading.md describes its format."""

import json
import re
from concurrent.futures import ProcessPoolExecutor
from os.path import commonprefix
from typing import NamedTuple

from quranic_phonemizer import Phonemizer, available_variants

from training.pronunciation import TABLE, Entry

# One character a sound. Doubling, nasalisation, heaviness and qalqala are tajweed, which the app does not check.
SYMBOLS = {
    **dict(zip("ʔbtθʒħxdðrzsʃʕɣfqklmnhwjaiu", "2btvjHxdVrzsc3gfqklmnhwyaiu", strict=True)),
    **{"sˤ": "S", "dˤ": "D", "tˤ": "T", "ðˤ": "Z", "lˤ": "l", "rˤ": "r", "Q": ""},
    **{"a:": "A", "aˤ:": "A", "i:": "I", "u:": "U", "ŋ": "n", "ñ": "n", "m̃": "m", "j̃": "y", "w̃": "w"},
}
CLOSED_LIPS = {"iqlab_nasal": "closed", "ikhfaa_shafawi_nasal": "closed"}
# The phonemizer splits each of these from the next word; the King Fahd Complex text does not.
JOINED_TO_NEXT = {"15:7:1", "27:20:4", "36:22:1"}
# The vowel of 11:41 lies between ī and ā, so it may be heard as either.
IMALA = {"majrIhA": "majrAhA"}
TANWIN = re.compile("[\u064b-\u064d]")


class Reading(NamedTuple):
    ref: str
    text: str
    sounds: str


def symbol(token: str) -> str:
    return SYMBOLS[token] if token in SYMBOLS else SYMBOLS[token[: len(token) // 2]]


def read(reader: Phonemizer, surah: int, stops: list[str]) -> list[Reading]:
    """Each word of the surah as it sounds with these stops, named by the reference of its last part."""
    result = reader.analyse(str(surah), stop_refs=stops)
    readings: list[Reading] = []
    carried = ""
    for word, tokens in zip(result.words, result.phonemes(by="word"), strict=True):
        carried += "".join(map(symbol, tokens))
        if word.ref not in JOINED_TO_NEXT:
            readings.append(Reading(word.ref, word.text, re.sub(r"(.)\1", r"\1", carried)))
            carried = ""
    return readings


def plain_form(text: str, joined: str, pausal: str) -> tuple[str, str]:
    """The word's unassimilated form, and its last vowel."""
    if TANWIN.search(text):
        if joined == pausal:  # A surah's last word, or a brief stop: the phonemizer never joins it.
            return joined, ""
        full = re.sub(r"(?<=[aiu])(ni|n|m)?$", "", joined, count=1) + "n"
        return full, full[-2:]
    if pausal.endswith("h") and joined[:-1] == pausal:
        return pausal + joined[-1].lower(), joined[-1].lower()
    if joined[-1] in "aiu" and joined[:-1] in (pausal, pausal[:-1] + "t"):
        return joined, joined[-1]
    if (joined[-3:], pausal[-1]) in (("iya", "I"), ("uwa", "U")):
        return joined, "a"
    return pausal, ""


def factor(text: str, starting: str, joined: str, pausal: str, alone: str) -> Entry:
    plain, last_vowel = plain_form(text, joined, pausal)
    shared_tail = len(commonprefix([starting[::-1], joined[::-1]]))
    starting_onset, joined_onset = starting[: len(starting) - shared_tail], joined[: len(joined) - shared_tail]
    bodies = [form[len(joined_onset) :] for form in (joined, pausal, plain)]
    stem = commonprefix(bodies)
    joined_ending, pausal_ending, plain_ending = (body[len(stem) :] for body in bodies)
    if not stem or starting_onset + stem + pausal_ending != alone:
        raise ValueError(f"{text} does not factor: {starting} {joined} {pausal} {alone}")
    return Entry(starting_onset, joined_onset, stem, joined_ending, pausal_ending, plain_ending, last_vowel)


def with_final_vowel(text: str, pausal: str) -> str:
    """A surah's last word as it would run on, from its written vowel."""
    marks = re.search("([\u064b-\u0650])[^\u0621-\u064a]*(ا|ى)?[^\u0621-\u064a]*$", text)
    ending = dict(zip("\u064b\u064c\u064d\u064e\u064f\u0650", ["an", "un", "in", "a", "u", "i"], strict=True))
    if marks is None or (pausal[-1] in "AIU" and ending[marks[1]] != "an"):
        return pausal
    stem = pausal[:-1] + "t" if "ة" in text else pausal.removesuffix("A")
    return stem + ending[marks[1]]


def entries_of(surah: int, variants: dict[str, str]) -> list[Entry]:
    reader = Phonemizer(variants={**CLOSED_LIPS, **variants})
    joined = read(reader, surah, [])
    refs = [word.ref for word in joined]
    alone = read(reader, surah, refs)
    # With a stop after every other word, each word either only starts a breath or only ends one.
    alternate = [read(reader, surah, refs[parity::2]) for parity in (0, 1)]
    entries = []
    for i, word in enumerate(joined):
        forms = [alternate[1 - i % 2][i].sounds, word.sounds]
        if i == len(joined) - 1:
            forms = [with_final_vowel(word.text, form) for form in forms]
        entries.append(factor(word.text, forms[0], forms[1], alternate[i % 2][i].sounds, alone[i].sounds))
    return entries


def readings_of(surah: int) -> list[list[Entry]]:
    """For each word, its usual entry and then any other that Hafs accepts."""
    other = {
        name: next(option for option in variant["options"] if option != variant["default"])
        for name, variant in available_variants("hafs").items()
        if name not in CLOSED_LIPS
    }
    pairs = zip(entries_of(surah, {}), entries_of(surah, other), strict=True)
    return [
        list(dict.fromkeys([usual, variant._replace(stem=IMALA.get(variant.stem, variant.stem))]))
        for usual, variant in pairs
    ]


def ayah_lengths(surah: int) -> list[int]:
    ayahs = [word.ref.split(":")[1] for word in read(Phonemizer(), surah, [])]
    return [ayahs.count(ayah) for ayah in dict.fromkeys(ayahs)]


def main() -> None:
    with ProcessPoolExecutor() as pool:
        surahs = list(pool.map(readings_of, range(1, 115)))
        lengths = list(pool.map(ayah_lengths, range(1, 115)))
    numbers: dict[str, int] = {}
    table = []
    for words, counts in zip(surahs, lengths, strict=True):
        lines = ("|".join(",".join(entry) for entry in readings) for readings in words)
        ids = iter([numbers.setdefault(line, len(numbers)) for line in lines])
        table.append([" ".join(str(next(ids)) for _ in range(count)) for count in counts])
    TABLE.write_text(json.dumps({"entries": list(numbers), "ayahs": table}, separators=(",", ":")) + "\n")


if __name__ == "__main__":
    main()

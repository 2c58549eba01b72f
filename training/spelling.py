"""Reads everyday Arabic spelling as sounds, leaving open what the writer left unwritten."""

import re
import unicodedata

from training.pronunciation import CONSONANTS

# A word is a row of parts, and each part is said in one of its ways. The first way is the written one.
Pattern = list[list[str]]

LETTERS = dict(zip("ءبتثجحخدذرزسشصضطظعغفقكلمنهوي", CONSONANTS, strict=True)) | dict.fromkeys("أإؤئ", "2")
VOWEL_MARKS = {"\u064e": "a", "\u0650": "i", "\u064f": "u", "\u064b": "an", "\u064d": "in", "\u064c": "un"}
SHADDA, SUKUN = "\u0651", "\u0652"
MARKS = "[\u064b-\u0652]*"
SUN_LETTERS = "تثدذرزسشصضطظلن"
ANY_VOWEL = ["", "a", "i", "u"]
# Words with a long ā that is not written: what comes before it, and what after.
UNWRITTEN_ALIF = [
    ("[وفبت]?ا?لل", "هم?$"),
    ("[وفبلك]?ه", "(?:ذا|ذه|ذان|ذين|ؤلاء|كذا)$"),
    ("[وف]?[بلك]?ذ", "لكم?$"),
    ("و?ل", "كن"),
    ("و?إل", "هي?$"),
]


def letters_of(word: str) -> list[tuple[str, str]]:
    """Each letter that is sounded, with its marks."""
    word = re.sub("ى?\u0670", "ا", word).replace("آ", "ءَا").replace("ٱ", "ا")
    word = re.sub("[اى]\u064b|\u064b(\u0651?)[اى]", "\u064b\\1", word)
    letters: list[tuple[str, str]] = re.findall(f"([ء-غف-ي])({MARKS})", word)
    bare = "".join(letter for letter, _ in letters)
    for before, after in UNWRITTEN_ALIF:
        if found := re.match(f"({before}){after}", bare):
            letters.insert(found.end(1), ("ا", ""))
    return letters[:-1] if len(bare) > 3 and bare.endswith("وا") else letters


def vowel_of(marks: str) -> str | None:
    return next((VOWEL_MARKS[mark] for mark in marks if mark in VOWEL_MARKS), "" if SUKUN in marks else None)


def long_vowel(vowel: str | None, following: list[tuple[str, str]]) -> str | None:
    """The long vowel that the next letter stands for, if it does."""
    letter, marks = following[0] if following else ("", "")
    if letter in ("ا", "ى"):
        return "A"
    is_consonant = vowel_of(marks) or SHADDA in marks or [each for each, _ in following[1:2]] in (["ا"], ["ى"], ["ة"])
    short = {"ي": "i", "و": "u"}.get(letter)
    return short.upper() if short and not is_consonant and vowel in (short, None) else None


def endings(vowel: str | None) -> list[str]:
    """Speakers drop a last vowel at a pause, and add one before a silent alif."""
    if vowel is None:
        return [*ANY_VOWEL, "un", "in"]
    return [vowel, "", *(["A"] if vowel == "an" else [])] if vowel else ANY_VOWEL


def pattern_of(word: str) -> Pattern:
    letters = letters_of(word)
    bare = "".join(letter for letter, _ in letters)
    parts: Pattern = []
    article = re.match("([وف]?[بك]?ا|[وف]?ل)ل(?=..)", bare)
    if article and (vowel_of(letters[article.end(1)][1]) and SHADDA not in letters[article.end(1)][1]):
        article = None
    if article and bare[article.end()] in SUN_LETTERS and SHADDA not in letters[article.end(1)][1]:
        is_relative = re.fullmatch("ذين?|تي", bare[article.end() :])
        letters = letters if is_relative else letters[: article.end(1)] + letters[article.end() :]
    if bare.startswith("ا"):
        parts.append(["2a", ""] if article else ["2i", "", "2u", "2a"])
        letters = letters[1:]
    elif article and article[1].endswith("ا"):
        del letters[article.end(1) - 1]
    elif re.match("[وفب]ا..", bare) and {SUKUN, SHADDA} & set(letters[2][1]):
        del letters[1]
    while letters:
        (letter, marks), *letters = letters
        vowel = "i" if letter == "إ" else vowel_of(marks)
        if letter == "ة":
            parts.append([*("t" + ending for ending in endings(vowel)), "h", ""])
            continue
        parts.append([LETTERS.get(letter, "")])
        if long := long_vowel(vowel, letters):
            letters = letters[1:]
            diphthong = {"I": ["ay"], "U": ["aw", "uwa"]}.get(long, []) if vowel is None else []
            parts.append([long, *diphthong, *([] if letters else [long.lower()])])
        elif not letters:
            parts.append(endings(vowel))
        else:
            parts.append(["a"] if letters[0][0] == "ة" else ANY_VOWEL if vowel is None else [vowel])
    return parts


def patterns_of(text: str) -> list[Pattern]:
    """Empty for a text with digits, which does not say how they were read."""
    text = re.sub("[\u0640\u0653\u06d6-\u06ed]", "", unicodedata.normalize("NFKC", text))
    words = [] if re.search(r"\d", text) else re.findall("[ء-ي\u0671][ء-\u0652\u0670\u0671]*", text)
    return [pattern_of(word) for word in words]

"""Text-to-speech voices that say our sounds as someone without Arabic would, in a speaking voice and a dry room."""

import json
import random
import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
import onnxruntime
from huggingface_hub import hf_hub_download
from numpy.typing import NDArray

from training.export import open_exported
from training.pronunciation import CONSONANTS

KOKORO = "onnx-community/Kokoro-82M-v1.0-ONNX"
# By the first letter of a voice's name: Hindi, Spanish, Italian, Portuguese, Japanese and French.
PLAIN_VOWELLED = "heipjf"
PIPER = "rhasspy/piper-voices"
PIPER_VOICES = ["en/en_US/ljspeech/medium/en_US-ljspeech-medium", "en/en_US/john/medium/en_US-john-medium"]
IN_IPA = dict(zip(CONSONANTS, " btθʤhxdðɾzsʃsdtz ɣfkklmnhwj", strict=True)) | {"A": "aː", "I": "iː", "U": "uː"}
LAX = {"a": "ə", "i": "ɪ", "u": "ʊ"}
ENGLISH = LAX | {"A": "ɑː", "j": "dʒ", "r": "ɹ", "ay": "aɪ", "aw": "aʊ"}
SOUND = re.compile("a[yw](?![aiuAIU])|.")


@dataclass
class Speaker:
    sample_rate: int
    lacking: str
    say: Callable[[list[str]], NDArray[np.float32]]


def in_ipa(words: list[str], accent: dict[str, str], dice: random.Random) -> str:
    """Stresses each word's last long vowel, or else its first vowel."""
    spelled = []
    for word in words:
        sounds = SOUND.findall(word)
        vowels = [i for i, sound in enumerate(sounds) if sound[0] in "aiuAIU"]
        stressed = max((i for i in vowels if sounds[i].isupper()), default=min(vowels, default=-1))
        letters = [accent.get(sound) or "".join(IN_IPA.get(part, part) for part in sound) for sound in sounds]
        spelled.append("".join("ˈ" * (i == stressed) + letter for i, letter in enumerate(letters)).strip())
    return " ".join(spelled) + dice.choice("..,")


@cache
def session(repository: str, file: str) -> onnxruntime.InferenceSession:
    return open_exported(Path(hf_hub_download(repository, file)))


def kokoro(voices: Path, dice: random.Random) -> Speaker:
    """A new voice, blended from two of Kokoro's."""
    ids = json.loads(Path(hf_hub_download(KOKORO, "tokenizer.json")).read_text())["model"]["vocab"]
    files = sorted(voices.glob("*.bin"))
    pair = dice.choice([file for file in files if file.name[0] in PLAIN_VOWELLED]), dice.choice(files)
    first, second = (np.fromfile(file, np.float32).reshape(-1, 1, 256) for file in pair)
    styles = first + (second - first) * dice.uniform(0, 0.7)
    accent = dice.choice([{}, {}, LAX, {"a": "æ"}]) | {"r": dice.choice("ɾr"), "j": dice.choice("ʤʤʒ")}

    def say(words: list[str]) -> NDArray[np.float32]:
        tokens = [0, *(ids[letter] for letter in in_ipa(words, accent, dice)), 0]
        speed = np.array([dice.uniform(0.85, 1.2)], np.float32)
        inputs = {"input_ids": np.array([tokens]), "style": styles[len(tokens)], "speed": speed}
        return np.ravel(session(KOKORO, "onnx/model.onnx").run(None, inputs)[0])

    return Speaker(24000, "", say)


def piper(dice: random.Random) -> Speaker:
    name = dice.choice(PIPER_VOICES)
    config = json.loads(Path(hf_hub_download(PIPER, f"{name}.onnx.json")).read_text())
    accent = ENGLISH | {"a": dice.choice("æʌ")}

    def say(words: list[str]) -> NDArray[np.float32]:
        padded = "_".join(f"^{in_ipa(words, accent, dice)}$")
        tokens = [config["phoneme_id_map"][letter][0] for letter in padded]
        scales = np.array([0.667, dice.uniform(0.95, 1.4), 0.8], np.float32)
        inputs = {"input": np.array([tokens]), "input_lengths": np.array([len(tokens)]), "scales": scales}
        return np.ravel(session(PIPER, f"{name}.onnx").run(None, inputs)[0])

    return Speaker(config["audio"]["sample_rate"], "xg", say)

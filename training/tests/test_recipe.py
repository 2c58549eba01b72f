import json
import random
import shutil
import subprocess
import sys
from itertools import product

import numpy as np
import pytest
import soundfile
import torch

from training.align import align, forced_alignment
from training.augment.batch import augmented_mels
from training.calibration.logistic import fit_weights
from training.calibration.slips import Slips
from training.combine import combine
from training.corpus import Clip, load_corpus
from training.evaluate import edit_distance
from training.examples import Examples
from training.export import export, read_exported
from training.features import MELS, Features
from training.pronunciation import VOCABULARY, breath, quran, token_ids
from training.second import model as second
from training.spelling import patterns_of


@pytest.fixture
def corpus_folder(tmp_path):
    folder = tmp_path / "corpus"
    (folder / "audio").mkdir(parents=True)
    hiss = np.random.default_rng(0).normal(0, 0.05, 6 * 16000)
    soundfile.write(folder / "audio/voice.opus", hiss, 16000, format="OGG", subtype="OPUS")
    rows = [
        "voice start_ms end_ms first_word last_word",
        "voice 0 3000 112:1:1 112:1:4",
        "voice 3000 6000 112:2:1 112:2:2",
    ]
    (folder / "recitation.tsv").write_text("\n".join(rows).replace(" ", "\t"))
    return folder


@pytest.fixture
def aligned_folder(corpus_folder, tmp_path):
    """Hiss fits no label, so its alignments are given."""
    found = {}
    for clip in load_corpus([corpus_folder], tmp_path / "decoded").clips:
        words = [pattern[0][0] for pattern in clip.patterns]
        frames = list(range(5, 5 + 3 * len(token_ids("".join(words))), 3))
        found[clip.key] = {"words": words, "misfit": 0, "frames": frames}
    (tmp_path / "alignments.json").write_text(json.dumps(found))
    return corpus_folder


def test_a_breath_starts_joins_and_pauses():
    words, places = quran()
    said = words[places["112:1:3"] : places["112:3:1"]]
    assert breath(said) == ["2alAhu", "2aHaduni", "lAhu", "Samad"]
    assert breath(said, pausal=False)[-1] == "Samadu"
    assert token_ids("hummin") == token_ids("humin")


@pytest.mark.parametrize(
    ("text", "sounds"),
    [
        ("التَّالِي", "2atAlI"),
        ("ثَمَانِيَة", "vamAniyah"),
        ("وَالْحَرَسِ", "walHaras"),
        ("لِلَّهِ", "lilAhi"),
        ("هذا", "hAVA"),
        ("خِياراً", "xiyArA"),
        ("كتب", "kutiba"),
    ],
)
def test_everyday_spelling_allows_how_it_is_said(text, sounds):
    assert sounds in map("".join, product(*patterns_of(text)[0]))


def test_forced_alignment_finds_how_each_word_was_said_and_where_each_sound_starts():
    heard = [VOCABULARY.index(sound) for sound in "_bb__ut_"]
    log_probs = np.log(np.eye(len(VOCABULARY), dtype=np.float32)[heard] + 1e-6)
    score, words, starts = forced_alignment(log_probs, [[["b"], ["", "a", "u"]], [["2a", ""], ["t"], ["i", ""]]])
    assert (words, starts) == (["bu", "t"], [1, 5, 6])
    assert score == pytest.approx(0, abs=1e-3)


def test_edit_distance():
    assert [edit_distance(a, [1, 2, 3]) for a in ([], [1, 2, 3], [1, 3], [4, 1, 2, 5])] == [3, 0, 1, 2]


def test_augmented_examples_are_finite_and_can_hold_their_labels(aligned_folder, tmp_path):
    torch.manual_seed(0)
    corpus = load_corpus([aligned_folder], tmp_path / "decoded")
    batch = Examples(corpus, align(None, corpus, tmp_path / "alignments.json")).batch(16)
    mels, _ = augmented_mels(batch, Features())
    assert mels.shape == (16, batch.mel_frames, MELS)
    assert mels.isfinite().all()
    assert 0 < batch.target_lengths.max() < batch.mel_frames / 4


def test_the_recipe_trains_on_from_an_exported_model_and_resumes(tiny_model, aligned_folder, tmp_path):
    export(tiny_model, tmp_path / "start.onnx")
    run = tmp_path / "run"
    command = [sys.executable, "-m", "training", aligned_folder, "--minutes", "0.01", "--run", run]
    command += ["--start", tmp_path / "start.onnx"]
    subprocess.run(command, check=True)
    trained = read_exported(run / "streaming.onnx")
    assert not torch.equal(trained.output.weight, tiny_model.output.weight)

    again = subprocess.run(command, capture_output=True, text=True)
    assert again.returncode == 1 and "finished run" in again.stderr

    (run / "streaming.onnx").unlink()
    subprocess.run(command, check=True)
    assert torch.equal(read_exported(run / "streaming.onnx").output.weight, trained.output.weight)


def test_the_second_recipe_trains_on_from_a_words_download(tiny_model, tiny_second, aligned_folder, tmp_path):
    export(tiny_model, tmp_path / "streaming.onnx")
    second.export(tiny_second, tmp_path / "second.onnx")
    combine(tmp_path / "streaming.onnx", tmp_path / "second.onnx", "7", tmp_path / "both.onnx")
    run = tmp_path / "run"
    options = ["--minutes", "0.01", "--run", run, "--start", tmp_path / "both.onnx"]
    for step in ("encode", "train"):
        subprocess.run([sys.executable, "-m", "training.second", step, aligned_folder, *options], check=True)
    trained = second.read_exported(run / "second.onnx")
    assert torch.equal(trained.encoder.front.weight, tiny_second.encoder.front.weight)
    assert 0 < (trained.head.output.weight - tiny_second.head.output.weight).abs().max() < 0.01
    assert not (run / "examples").exists()


def test_two_folders_may_hold_voices_of_the_same_name(corpus_folder, tmp_path):
    other = shutil.copytree(corpus_folder, tmp_path / "other")
    soundfile.write(other / "audio/voice.opus", np.zeros(6 * 16000), 16000, format="OGG", subtype="OPUS")
    corpus = load_corpus([corpus_folder, other], tmp_path / "decoded")
    assert [bool(corpus.samples(clip).std() > 0.01) for clip in corpus.clips] == [True, True, False, False]
    assert (len({clip.voice for clip in corpus.clips}), len({clip.key for clip in corpus.clips})) == (2, 4)


def test_the_calibration_recovers_the_weights_that_made_its_data():
    chance = random.Random(0)
    margins = [chance.gauss(0, 1) for _ in range(4000)]
    slips = [chance.random() < 1 / (1 + np.exp(1 - 2 * margin)) for margin in margins]
    fitted = fit_weights([[{"bias": 1.0, "margin": margin}] for margin in margins], slips, prior_odds=np.e)
    assert fitted == pytest.approx({"bias": 0, "margin": 2}, abs=0.2)


def test_a_slip_is_joined_from_the_same_sounds_elsewhere():
    def clip(start, words):
        heard_at = [start + 1000 * i for i in range(len("".join(words)))]
        return Clip("", "voice", "recitation", True, start, start + 20000, [], 0, words, heard_at=heard_at)

    clips = [clip(0, ["qAla", "lahum"]), clip(50000, ["walakum"])]
    slips = {slip.sounds: slip for _, slip in Slips(clips).slips_in(clips[0], 1, random.Random(0))}
    assert list(slips) == ["qAlalakum"]
    # From just after "a" is heard to just after "u" is.
    assert slips["qAlalakum"].pieces == [(0, 5320), (53320, 55320), (7320, 20000)]


def test_the_endings_recipe_trains_on_the_vowels_that_were_aligned(aligned_folder, tmp_path):
    run = tmp_path / "run"
    command = [sys.executable, "-m", "training.endings", aligned_folder, "--minutes", "0.01", "--run", run]
    subprocess.run([*command, "--start", "nothing"], check=True)
    assert (run / "endings.onnx").exists()
    moments = torch.load(run / "endings.pt")["optimiser"]["state"].values()
    assert all(moment["exp_avg"].abs().sum() > 0 for moment in moments)

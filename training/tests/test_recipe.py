import json
import random
import subprocess
import sys
from types import SimpleNamespace

import numpy as np
import pytest
import soundfile
import torch

from training.accents import merged
from training.align import force
from training.augment.batch import augmented_mels
from training.corpus import load_corpus
from training.evaluate import edit_distance
from training.examples import EXAMPLE_MELS, Examples
from training.export import export, read_exported
from training.features import MELS, Features
from training.lesson import ctc_loss
from training.pronunciation import VOCABULARY, breath, everyday, quran, token_ids
from training.synthesis.babble import made_up_phrase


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


def test_a_breath_starts_joins_and_pauses():
    words, places = quran()
    said = words[places["112:1:3"] : places["112:3:1"]]
    assert breath(said) == ["2alAhu", "2aHaduni", "lAhu", "Samad"]
    assert breath(said, pausal=False)[-1] == "Samadu"
    assert token_ids("hummin") == token_ids("humin")


def test_everyday_words():
    assert [everyday(word) for word in ("التَّالِي", "ثَمَانِيَة", "مُوَافِق")] == ["2atAlI", "vamAniyah", "muwAfiq"]


def test_forced_alignment_finds_where_each_sound_starts():
    heard = [0, 3, 3, 0, 0, 5, 7, 0]
    score, starts = force(np.log(np.eye(8, dtype=np.float32)[heard] + 1e-6), [3, 5, 7])
    assert starts == [1, 5, 6]
    assert score == pytest.approx(0, abs=1e-3)


def test_edit_distance():
    assert [edit_distance(a, [1, 2, 3]) for a in ([], [1, 2, 3], [1, 3], [4, 1, 2, 5])] == [3, 0, 1, 2]


def test_augmented_examples_are_finite_and_can_hold_their_labels(corpus_folder, tmp_path):
    torch.manual_seed(0)
    corpus = load_corpus([corpus_folder], tmp_path / "decoded")
    batch = Examples(corpus, corpus.clips).batch(16)
    mels, _ = augmented_mels(batch, Features())
    assert mels.shape == (16, EXAMPLE_MELS, MELS)
    assert mels.isfinite().all()
    assert 0 < batch.target_lengths.max() < EXAMPLE_MELS / 4


def test_the_recipe_trains_on_from_an_exported_model_and_resumes(tiny_model, corpus_folder, tmp_path):
    export(tiny_model, tmp_path / "start.onnx")
    run = tmp_path / "run"
    command = [sys.executable, "-m", "training", corpus_folder, "--minutes", "0.01", "--run", run]
    subprocess.run([*command, "--start", tmp_path / "start.onnx"], check=True)
    trained = read_exported(run / "words.onnx")
    assert not torch.equal(trained.output.weight, tiny_model.output.weight)

    (run / "words.onnx").unlink()
    subprocess.run([*command, "--start", tmp_path / "start.onnx"], check=True)
    assert torch.equal(read_exported(run / "words.onnx").output.weight, trained.output.weight)


def test_the_loss_for_an_accent_has_the_gradient_of_its_value():
    torch.manual_seed(0)
    logits = torch.randn(1, 6, len(VOCABULARY), dtype=torch.float64, requires_grad=True)
    batch = SimpleNamespace(targets=torch.tensor(token_ids("sak")), target_lengths=torch.tensor([3]))
    assert torch.autograd.gradcheck(lambda x: ctc_loss(merged(x.log_softmax(2)), batch), logits)


def test_made_up_words_avoid_the_sounds_that_a_speaker_lacks():
    dice = random.Random(0)
    sounds = {sound for _ in range(300) for sound in "".join(made_up_phrase(dice, "xg"))}
    assert sounds == set(VOCABULARY) - set("_xg")


def test_the_endings_recipe_trains_on_the_vowels_that_were_aligned(corpus_folder, tmp_path):
    corpus = load_corpus([corpus_folder], tmp_path / "decoded")
    run = tmp_path / "run"
    run.mkdir()
    frames = {clip.key: range(5, 5 + 3 * len(token_ids("".join(clip.words))), 3) for clip in corpus.clips}
    found = {key: {"reading": 0, "misfit": 0, "frames": list(each)} for key, each in frames.items()}
    (run / "alignments.json").write_text(json.dumps(found))
    command = [sys.executable, "-m", "training.endings", corpus_folder, "--minutes", "0.01", "--run", run]
    subprocess.run([*command, "--start", "nothing"], check=True)
    assert (run / "endings.onnx").exists()
    moments = torch.load(run / "endings.pt")["optimiser"]["state"].values()
    assert all(moment["exp_avg"].abs().sum() > 0 for moment in moments)

import hashlib
import json
import os
from pathlib import Path

import onnx
import onnxruntime
import pytest
import soundfile
import torch

from training.combine import WINDOW_SAMPLES, combine
from training.evaluate import letter_error
from training.export import export, listen_exported, read_exported
from training.features import Features, spectrum
from training.model import CHUNK_SAMPLES, POSITION_CHUNKS
from training.pronunciation import VOCABULARY, breath, quran
from training.publish import MODELS
from training.second import model as second


def noise(chunks):
    return torch.randn(chunks * CHUNK_SAMPLES, generator=torch.Generator().manual_seed(1)) * 0.05


def test_the_graphs_features_are_those_of_training():
    audio = noise(2)[None]
    features = Features()
    assert torch.allclose(features(features.power(audio)), features(spectrum(audio).abs() ** 2), atol=1e-3)


def test_chunk_by_chunk_equals_the_whole_clip_and_reads_back(tiny_model, tmp_path):
    export(tiny_model, tmp_path / "tiny.onnx")
    audio = noise(POSITION_CHUNKS + 3)
    streamed = listen_exported(onnxruntime.InferenceSession(tmp_path / "tiny.onnx"), audio)
    for model in (tiny_model, read_exported(tmp_path / "tiny.onnx")):
        assert (model.listen(audio)[: len(streamed)] - streamed).abs().max() < 0.1


def test_the_download_holds_both_networks_unchanged(tiny_model, tiny_second, tmp_path):
    export(tiny_model, tmp_path / "streaming.onnx")
    second.export(tiny_second, tmp_path / "second.onnx")
    combine(tmp_path / "streaming.onnx", tmp_path / "second.onnx", "7", tmp_path / "both.onnx")
    both, alone = (onnxruntime.InferenceSession(tmp_path / f"{name}.onnx") for name in ("both", "streaming"))
    assert torch.equal(listen_exported(both, noise(3)), listen_exported(alone, noise(3)))
    inputs = {item.name: torch.zeros(item.shape).numpy() for item in both.get_inputs()}
    window = noise(20)[None, :WINDOW_SAMPLES]
    for samples in (640 * 7, WINDOW_SAMPLES):
        inputs |= {"window": window.numpy(), "window_length": torch.tensor([float(samples)]).numpy()}
        log_probs, metadata = both.run(["window_log_probs", "metadata"], inputs)
        assert (tiny_second(window[:, :samples]) - torch.tensor(log_probs)).abs().max() < 0.2
    assert json.loads(bytes(metadata.astype("uint8")))["version"] == "7"


def test_no_frame_depends_on_audio_after_its_chunk(tiny_model):
    audio = noise(4)
    changed = torch.cat([audio[: 2 * CHUNK_SAMPLES], -audio[2 * CHUNK_SAMPLES :] * 3])
    differs = (tiny_model.listen(audio) - tiny_model.listen(changed)).abs().amax(1) > 1e-4
    assert differs.tolist().index(True) == 24


@pytest.mark.parametrize(("kind", "vocabulary", "megabytes"), [("words", VOCABULARY, 82), ("endings", "aiu", 173)])
def test_a_shipped_model_matches_its_manifest_and_limits(kind, vocabulary, megabytes):
    entry = json.loads((MODELS / "manifest.json").read_text())[kind]
    data = (MODELS / entry["url"]).read_bytes()
    assert (len(data), hashlib.sha256(data).hexdigest()) == (entry["sizeBytes"], entry["sha256"])
    assert len(data) <= megabytes * 1_000_000
    metadata = {item.key: item.value for item in onnx.load_from_string(data).metadata_props}
    assert (metadata["vocabulary"], metadata["frameMs"]) == (vocabulary, "40")
    assert int(metadata["lookAheadMs"]) <= 600


@pytest.mark.skipif("HIFZ_FIXTURES" not in os.environ, reason="needs the recordings in HIFZ_FIXTURES")
def test_the_shipped_model_hears_the_same_in_pytorch_so_training_can_resume_from_it():
    file = Path(os.environ["HIFZ_FIXTURES"]) / "bench/audio/yasser-salama-081007.opus"
    audio = torch.tensor(soundfile.read(file, dtype="float32")[0])
    model = read_exported(MODELS / "words.onnx")
    streamed = listen_exported(onnxruntime.InferenceSession(MODELS / "words.onnx"), audio)
    assert (model.listen(audio)[: len(streamed)].argmax(1) == streamed.argmax(1)).float().mean() > 0.95
    words, places = quran()
    assert letter_error(model, [(audio, "".join(breath(words[places["81:7:1"] : places["81:8:1"]])))]) < 30

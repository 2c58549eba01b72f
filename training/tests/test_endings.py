import onnxruntime
import torch
from torch.nn import functional

from training.endings.model import TAIL_SAMPLES, EndingsModel, export, read_exported
from training.endings.vowels import AHEAD_SAMPLES, BEHIND_SAMPLES
from training.export import listen_exported
from training.model import CHUNK_SAMPLES, DELAY_MS, FRAME_MS


def test_each_streamed_frame_is_the_trained_models_answer_for_its_short_window(tmp_path):
    torch.manual_seed(0)
    model = EndingsModel().eval()
    export(model, tmp_path / "endings.onnx")
    audio = torch.randn(3 * CHUNK_SAMPLES) * 0.05
    streamed = listen_exported(onnxruntime.InferenceSession(tmp_path / "endings.onnx"), audio)
    assert len(streamed) == len(audio) // (16 * FRAME_MS)
    padded = functional.pad(audio, (TAIL_SAMPLES, 0))
    for trained in (model, read_exported(tmp_path / "endings.onnx")):
        for frame in (0, 11, 12, 35):
            at = TAIL_SAMPLES + 16 * (frame * FRAME_MS - DELAY_MS)
            window = padded[None, at - BEHIND_SAMPLES : at + AHEAD_SAMPLES]
            assert torch.allclose(trained(trained.features(trained.features.power(window))), streamed[frame], atol=1e-3)

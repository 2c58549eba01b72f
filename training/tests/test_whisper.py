import torch
from safetensors.torch import save_file

from training.features import MELS
from training.model import Shape
from training.whisper import from_whisper, toward_whisper

WIDTH = 64


def small_encoder(file, layers):
    """Random weights under Whisper's names. Its keys have no bias."""
    shapes = {"conv1": (WIDTH, MELS, 3), "conv2": (WIDTH, WIDTH, 3)}
    for i in range(layers):
        parts = {f"self_attn.{part}_proj": (WIDTH, WIDTH) for part in ("q", "k", "v", "out")}
        parts |= {"self_attn_layer_norm": (WIDTH,), "final_layer_norm": (WIDTH,)}
        parts |= {"fc1": (4 * WIDTH, WIDTH), "fc2": (WIDTH, 4 * WIDTH)}
        shapes |= {f"layers.{i}.{name}": shape for name, shape in parts.items()}
    weights = {f"{name}.weight": torch.randn(shape) for name, shape in shapes.items()}
    weights |= {f"{name}.bias": torch.randn(shape[0]) for name, shape in shapes.items() if "k_proj" not in name}
    save_file({f"model.encoder.{name}": value for name, value in weights.items()}, file)


def test_only_the_lower_layers_move_back_toward_whisper(tmp_path):
    small_encoder(tmp_path / "whisper.safetensors", layers=5)
    model = from_whisper(Shape(str(tmp_path / "whisper.safetensors"), WIDTH, layers=(1, 4)))
    start = {name: value.clone() for name, value in model.state_dict().items()}
    for parameter in model.parameters():
        parameter.data += 1

    toward_whisper(model, 0.25)

    change = {name: round(float((value - start[name]).mean()), 3) for name, value in model.state_dict().items()}
    assert [change[name] for name in ("front.weight", "layers.0.qkv.bias", "layers.3.widen.weight")] == [0.75] * 3
    assert [change[name] for name in ("layers.0.distance_bias", "layers.4.widen.weight", "output.weight")] == [1] * 3

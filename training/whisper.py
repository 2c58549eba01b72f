"""Starts a model from OpenAI's Whisper encoder."""

from pathlib import Path

import torch
from huggingface_hub import hf_hub_download
from safetensors.torch import load_file

from training.model import Shape, WordsModel

# Each as deep as it can be while grading stays near 40 times real time.
SHAPES = {
    "whisper-tiny": Shape("openai/whisper-tiny", width=384, layers=(1, 3)),
    "whisper-base": Shape("openai/whisper-base", width=512, layers=(1, 5)),
    "whisper-small": Shape("openai/whisper-small", width=768, layers=(1, 4)),
}
# What Whisper knows of ordinary voices lies mostly in the front and these first layers.
LOWER_LAYERS = 4
LAYER_PARTS = {
    "attention_norm": "self_attn_layer_norm",
    "mix": "self_attn.out_proj",
    "feed_norm": "final_layer_norm",
    "widen": "fc1",
    "narrow": "fc2",
}


def from_whisper(shape: Shape) -> WordsModel:
    """`shape.source` is a model's name on Hugging Face, or a safetensors file."""
    file = shape.source if Path(shape.source).is_file() else hf_hub_download(shape.source, "model.safetensors")
    whisper = {name.removeprefix("model.encoder."): value.float() for name, value in load_file(file).items()}
    state = {}
    for ours, theirs in (("front", "conv1"), ("stride", "conv2")):
        state[f"{ours}.weight"] = whisper[f"{theirs}.weight"].permute(2, 1, 0).flatten(0, 1)
        state[f"{ours}.bias"] = whisper[f"{theirs}.bias"]
    for i in range(sum(shape.layers)):
        for ours, theirs in LAYER_PARTS.items():
            state[f"layers.{i}.{ours}.weight"] = whisper[f"layers.{i}.{theirs}.weight"].t()
            state[f"layers.{i}.{ours}.bias"] = whisper[f"layers.{i}.{theirs}.bias"]
        projections = [f"layers.{i}.self_attn.{part}_proj" for part in "qkv"]
        state[f"layers.{i}.qkv.weight"] = torch.cat([whisper[f"{name}.weight"] for name in projections]).t()
        biases = [whisper.get(f"{name}.bias", torch.zeros(shape.width)) for name in projections]
        state[f"layers.{i}.qkv.bias"] = torch.cat(biases)
    model = WordsModel(shape)
    model.load_state_dict(model.state_dict() | state)
    return model


@torch.no_grad()
def toward_whisper(model: WordsModel, share: float) -> None:
    """Interpolates the lower layers' weights toward Whisper's by this share, which helps voices unlike the corpus's."""
    original = from_whisper(model.shape).state_dict()
    lower = ("front.", "stride.", *(f"layers.{i}." for i in range(LOWER_LAYERS)))
    for name, parameter in model.named_parameters():
        if name.startswith(lower) and not name.endswith("distance_bias"):
            parameter.lerp_(original[name], share)

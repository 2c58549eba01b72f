"""The second network: a small trained head on the frozen encoder. It hears one disputed word at a time."""

import json
import tempfile
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.export import load_weights, properties_of, quantise, write_properties
from training.features import MELS, Features, windows
from training.model import CHUNK_SAMPLES, EXTRA_MELS, MELS_PER_CHUNK, TAIL_SAMPLES, Linear
from training.pronunciation import VOCABULARY
from training.second.encoder import Block, Encoder

HEAD_WIDTH = 384
HEAD_LAYERS = 4
CONTEXT_FRAMES = 3


class Convolution(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(HEAD_WIDTH)
        self.widen = Linear(CONTEXT_FRAMES * HEAD_WIDTH, 512)
        self.narrow = Linear(512, HEAD_WIDTH)
        self.dropout = nn.Dropout(0)

    def forward(self, x: Tensor) -> Tensor:
        context = windows(functional.pad(self.norm(x), (0, 0, 1, 1)), CONTEXT_FRAMES)
        result: Tensor = x + self.narrow(self.dropout(functional.gelu(self.widen(context))))
        return result


class Head(nn.Module):
    """It sees 360 ms around each frame, which is too little to recite from memory."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.dropout = nn.Dropout(0)
        self.project = Linear(width, HEAD_WIDTH)
        self.layers = nn.Sequential(*(Convolution() for _ in range(HEAD_LAYERS)))
        self.norm = nn.LayerNorm(HEAD_WIDTH)
        self.output = Linear(HEAD_WIDTH, len(VOCABULARY))

    def forward(self, features: Tensor) -> Tensor:
        log_probs: Tensor = self.output(self.norm(self.layers(self.project(self.dropout(features))))).log_softmax(2)
        return log_probs


class SecondNetwork(nn.Module):
    def __init__(self, encoder: Encoder) -> None:
        super().__init__()
        self.features = Features()
        self.encoder = encoder
        self.head = Head(encoder.width)

    def forward(self, window: Tensor) -> Tensor:
        """[1, samples], a whole number of frames, to [1, frames, vocabulary]."""
        padded = functional.pad(window, (TAIL_SAMPLES // 2, TAIL_SAMPLES // 2))
        log_probs: Tensor = self.head(self.encoder(self.features(self.features.power(padded))))
        return log_probs


def export_any_length(module: nn.Module, name: str, example: Tensor, path: Path) -> None:
    with tempfile.TemporaryDirectory() as folder:
        torch.onnx.export(
            module.eval(),
            (example,),
            f"{folder}/traced.onnx",
            input_names=[name],
            output_names=["output"],
            dynamic_axes={name: {1: "length"}, "output": {1: "frames"}},
            opset_version=17,
            dynamo=False,
        )
        quantise(onnx.load(f"{folder}/traced.onnx"), path)


def export_encoder(encoder: Encoder, path: Path) -> None:
    export_any_length(encoder, "mels", torch.zeros(1, MELS_PER_CHUNK + EXTRA_MELS, MELS), path)


def export(network: SecondNetwork, path: Path) -> None:
    export_any_length(network, "window", torch.zeros(1, CHUNK_SAMPLES), path)
    blocks = [block for block in network.encoder.layers if isinstance(block, Block)]
    shape = {"width": network.encoder.width, "hidden": [len(b.widen.bias) for b in blocks], "memory": blocks[0].memory}
    write_properties(onnx.load(path), {"kind": "second", "secondShape": json.dumps(shape)}, path)


def read_exported(path: Path) -> SecondNetwork:
    """From its own file, or from a words model that holds it."""
    graph = onnx.load(path)
    network = SecondNetwork(Encoder(**json.loads(properties_of(graph)["secondShape"])))
    load_weights(network, graph, "" if properties_of(graph)["kind"] == "second" else "second/")
    return network.eval()

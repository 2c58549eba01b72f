"""Writes the int8 ONNX graph that the app runs, and reads one back to train on from."""

import json
import re
import tempfile
from dataclasses import asdict
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from onnx import numpy_helper
from onnxruntime.quantization import QuantType, quantize_dynamic
from torch import Tensor, nn

from training.features import SAMPLE_RATE
from training.model import (
    CHUNK_SAMPLES,
    DELAY_MS,
    FRAME_MS,
    LOOK_AHEAD_MS,
    POSITION_CHUNKS,
    TAIL_SAMPLES,
    Shape,
    WordsModel,
)
from training.pronunciation import VOCABULARY

METADATA: dict[str, object] = {
    "kind": "words",
    "vocabulary": VOCABULARY,
    "sampleRate": SAMPLE_RATE,
    "frameMs": FRAME_MS,
    "delayMs": DELAY_MS,
    "lookAheadMs": LOOK_AHEAD_MS,
}
# These are small, and the features and probabilities need their precision.
FLOAT_NODES = re.compile(r"/(front|output|features)/|(^|layers\.\d+)/MatMul")


def metadata_tensor(metadata: dict[str, object]) -> Tensor:
    """ONNX Runtime's JavaScript packages cannot read a model's properties, so they are an output too."""
    return torch.tensor(list(json.dumps(metadata).encode()), dtype=torch.float32)


def trace(step: nn.Module, inputs: dict[str, Tensor]) -> onnx.ModelProto:
    with tempfile.TemporaryDirectory() as folder:
        traced = f"{folder}/traced.onnx"
        torch.onnx.export(
            step.eval(),
            tuple(inputs.values()),
            traced,
            input_names=list(inputs),
            output_names=["log_probs", "metadata", *(f"next_{name}" for name in inputs if name != "audio")],
            opset_version=17,
            dynamo=False,
        )
        return onnx.load(traced)


def write_properties(graph: onnx.ModelProto, properties: dict[str, object], path: Path) -> None:
    onnx.helper.set_model_props(graph, {key: str(value) for key, value in properties.items()})
    onnx.save(graph, path)


def properties_of(graph: onnx.ModelProto) -> dict[str, str]:
    return {entry.key: entry.value for entry in graph.metadata_props}


def quantise(graph: onnx.ModelProto, path: Path) -> None:
    # Seven bits a weight: with eight, processors without VNNI overflow and give other results than the rest.
    quantize_dynamic(
        graph,
        path,
        ["MatMul"],
        per_channel=True,
        reduce_range=True,
        weight_type=QuantType.QInt8,
        nodes_to_exclude=[node.name for node in graph.graph.node if FLOAT_NODES.search(node.name)],
    )


def load_weights(model: nn.Module, graph: onnx.ModelProto, prefix: str) -> None:
    """Reads a module's weights back from a graph, where their names start with `prefix`."""
    stored = {item.name: item for item in graph.graph.initializer}

    def weight(name: str) -> Tensor:
        if name in stored:
            return torch.tensor(numpy_helper.to_array(stored[name]))
        quantised, scale = (numpy_helper.to_array(stored[f"{name}_{part}"]) for part in ("quantized", "scale"))
        return torch.tensor(quantised * scale)

    model.load_state_dict({name: weight(prefix + name) for name in model.state_dict()})


class Step(nn.Module):
    """One chunk of audio in. Each other input starts as zeros, and is then the output named `next_` and its name."""

    def __init__(self, model: WordsModel) -> None:
        super().__init__()
        self.model = model

    def forward(self, audio: Tensor, tail: Tensor, position: Tensor, *caches: Tensor) -> tuple[Tensor, ...]:
        audio = torch.cat([tail, audio], 1)
        mels = self.model.features(self.model.features.power(audio))
        log_probs, kept = self.model(mels, position.long(), list(caches))
        return log_probs, metadata_tensor(METADATA), audio[:, -TAIL_SAMPLES:], (position + 1) % POSITION_CHUNKS, *kept


def export(model: WordsModel, path: Path) -> None:
    inputs = {"audio": torch.zeros(1, CHUNK_SAMPLES), "tail": torch.zeros(1, TAIL_SAMPLES), "position": torch.zeros(1)}
    graph = trace(Step(model), inputs | {f"cache_{i}": cache for i, cache in enumerate(model.empty_caches(1))})
    quantise(graph, path)
    write_properties(onnx.load(path), METADATA | {"shape": json.dumps(asdict(model.shape))}, path)


def read_exported(path: Path) -> WordsModel:
    graph = onnx.load(path)
    shape = json.loads(properties_of(graph)["shape"])
    model = WordsModel(Shape(**{**shape, "layers": tuple(shape["layers"])}))
    load_weights(model, graph, "model.")
    return model.eval()


def open_exported(path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(path, options)


def listen_exported(session: onnxruntime.InferenceSession, audio: Tensor) -> Tensor:
    """Feeds whole chunks through the graph, as the app does."""
    inputs = {item.name: np.zeros(item.shape, np.float32) for item in session.get_inputs()}
    state = [item.name.removeprefix("next_") for item in session.get_outputs() if item.name.startswith("next_")]
    frames = []
    for chunk in audio.unfold(0, CHUNK_SAMPLES, CHUNK_SAMPLES):
        names = ["log_probs", *(f"next_{name}" for name in state)]
        log_probs, *kept = session.run(names, inputs | {"audio": chunk[None].numpy()})
        inputs |= dict(zip(state, kept, strict=True))
        frames.append(torch.tensor(log_probs[0]))
    return torch.cat(frames)

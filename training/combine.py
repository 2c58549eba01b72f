"""Puts the streaming network and the second network into one graph, which is the words download."""

from pathlib import Path

import numpy as np
import onnx
from onnx import TensorProto, compose, helper, numpy_helper

from training.export import METADATA, metadata_tensor, properties_of, write_properties
from training.features import SAMPLE_RATE
from training.pronunciation import VOCABULARY

WINDOW_SAMPLES = 8 * SAMPLE_RATE


def constant(name: str, value: object, dtype: type = np.float32) -> onnx.NodeProto:
    return helper.make_node("Constant", [], [name], value=numpy_helper.from_array(np.array(value, dtype)))


def floats(name: str, shape: list[int | str]) -> onnx.ValueInfoProto:
    return helper.make_tensor_value_info(name, TensorProto.FLOAT, shape)


def combine(streaming: Path, second: Path, version: str, path: Path) -> None:
    """The second network runs only when `window_length` is above 0, so a caller that gives zeros never meets it."""
    model, larger = onnx.load(streaming), onnx.load(second)
    shape: list[int | str] = [1, "frames", len(VOCABULARY)]
    inner = compose.add_prefix_graph(larger.graph, "second/")
    cut = [
        constant("window_start", [0], np.int64),
        constant("window_axis", [1], np.int64),
        helper.make_node("Cast", ["window_length"], ["window_end"], to=TensorProto.INT64),
        helper.make_node("Slice", ["window", "window_start", "window_end", "window_axis"], ["second/window"]),
    ]
    asked = helper.make_graph([*cut, *inner.node], "asked", [], [floats("second/output", shape)])
    nothing = constant("nothing", np.zeros((1, 1, len(VOCABULARY))))
    unasked = helper.make_graph([nothing], "unasked", [], [floats("nothing", shape)])
    graph = model.graph
    graph.initializer.extend(inner.initializer)
    graph.input.extend([floats("window", [1, WINDOW_SAMPLES]), floats("window_length", [1])])
    graph.output.append(floats("window_log_probs", shape))
    graph.node.remove(next(node for node in graph.node if "metadata" in node.output))
    graph.node.extend(
        [
            constant("metadata", metadata_tensor(METADATA | {"version": version}).numpy()),
            helper.make_node("Cast", ["window_length"], ["is_asked"], to=TensorProto.BOOL),
            helper.make_node("If", ["is_asked"], ["window_log_probs"], then_branch=asked, else_branch=unasked),
        ]
    )
    write_properties(model, {**properties_of(larger), **properties_of(model), "version": version}, path)

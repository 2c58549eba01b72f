"""Makes exported models the ones that the project ships."""

import argparse
import hashlib
import json
import shutil
from pathlib import Path

import onnx

from training.combine import combine
from training.export import properties_of

MODELS = Path(__file__).parents[1] / "models"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.publish", description=__doc__)
    parser.add_argument("model", type=Path)
    parser.add_argument("version", help="installed apps update when this changes")
    parser.add_argument("--second", type=Path, help="the second network, which a streaming network needs")
    options = parser.parse_args()
    kind = properties_of(onnx.load(options.model))["kind"]
    shipped = MODELS / f"{kind}.onnx"
    if kind == "words" and options.second:
        combine(options.model, options.second, options.version, shipped)
    elif kind == "endings":
        shutil.copyfile(options.model, shipped)
    else:
        parser.error("give an endings model, or a streaming network and --second")
    model = shipped.read_bytes()
    manifest = MODELS / "manifest.json"
    entry = {
        "version": options.version,
        "url": f"{kind}.onnx",
        "sizeBytes": len(model),
        "sha256": hashlib.sha256(model).hexdigest(),
    }
    manifest.write_text(json.dumps({**json.loads(manifest.read_text()), kind: entry}, indent=2) + "\n")


if __name__ == "__main__":
    main()

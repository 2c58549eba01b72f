"""Makes an exported model the one that the project ships."""

import argparse
import hashlib
import json
from pathlib import Path

import onnx

MODELS = Path(__file__).parents[1] / "models"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.publish", description=__doc__)
    parser.add_argument("model", type=Path)
    parser.add_argument("version", help="installed apps update when this changes")
    options = parser.parse_args()
    model = options.model.read_bytes()
    kind = next(entry.value for entry in onnx.load_from_string(model).metadata_props if entry.key == "kind")
    (MODELS / f"{kind}.onnx").write_bytes(model)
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

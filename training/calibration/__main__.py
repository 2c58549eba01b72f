"""Fits the grader's calibration on the held-out voices, with slips planted in their text."""

import argparse
import json
import subprocess
import tempfile
from pathlib import Path
from typing import Any

from training.align import align
from training.calibration.logistic import Features, fit_weights
from training.calibration.takes import write_takes
from training.corpus import load_corpus

WEIGHTS = Path(__file__).parents[2] / "src/grading/calibrate/weights.json"
# The share of words that have a slip of each kind. They set the balance of slips caught and false marks.
SLIP_RATES = {"word": 0.04, "extra": 0.002, "letter": 0.01, "vowel": 0.01, "ending": 0.01}


def fit_all(takes: list[dict[str, Any]]) -> dict[str, list[Features]]:
    words = sum(take["words"] for take in takes)
    fitted: dict[str, list[Features]] = {}
    for kind, rate in SLIP_RATES.items():
        planted = sum(take["planted"].count(kind) for take in takes)
        # The sounds of a word that is another word altogether are neither right nor wrong.
        asked = [
            rival_set
            for take in takes
            for rival_set in take["rivalSets"]
            if rival_set["kind"] == kind and (kind == "word" or rival_set["planted"] != "word")
        ]
        fitted[kind] = []
        for networks in (1, 2):
            heard = [rival_set for rival_set in asked if len(rival_set["features"]) >= networks]
            slips = [rival_set["planted"] == kind for rival_set in heard]
            print(f"{kind}, {networks} opinion(s): {len(heard)} rival sets, {sum(slips)} of {planted} planted slips")
            features = [rival_set["features"][networks - 1] for rival_set in heard]
            fitted[kind].append(fit_weights(features, slips, rate * words / planted))
    return fitted


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.calibration", description=__doc__)
    parser.add_argument("corpus", type=Path, nargs="+")
    parser.add_argument("--takes", type=int, default=1000)
    parser.add_argument("--words", type=Path, default=Path("models/words.onnx"))
    parser.add_argument("--endings", type=Path, default=Path("models/endings.onnx"))
    parser.add_argument("--runs", type=Path, default=Path("training/runs"), help="decoded audio and alignments")
    options = parser.parse_args()
    corpus = load_corpus(options.corpus, options.runs / "decoded")
    corpus.clips = [clip for clip in corpus.clips if clip.held_out]
    clips = align(options.words, corpus, options.runs / "alignments.json")
    with tempfile.TemporaryDirectory() as folder:
        write_takes(corpus, clips, options.words, options.takes, Path(folder))
        command = ["node", "--import=tsx", "scripts/calibration/measure.ts", folder, options.words, options.endings]
        lines = subprocess.run(command, stdout=subprocess.PIPE, check=True).stdout.splitlines()
    WEIGHTS.write_text(json.dumps(fit_all([json.loads(line) for line in lines]), indent=2) + "\n")


if __name__ == "__main__":
    main()

"""Trains the endings model on the vowels that the words model finds. Run it again to resume."""

import argparse
from dataclasses import replace
from pathlib import Path

from training.align import align, aligned
from training.corpus import HELD_OUT, load_corpus
from training.endings.model import EndingsModel, export, read_exported
from training.endings.vowels import BalancedLoss, vowel_error
from training.examples import Examples
from training.fit import Lesson, Plan, best_device, fit


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.endings", description=__doc__)
    parser.add_argument("corpus", type=Path, nargs="+")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--run", type=Path, default=Path("training/runs/endings"), help="checkpoints and the result")
    parser.add_argument("--words", type=Path, default=Path("models/words.onnx"), help="the model that aligns")
    parser.add_argument("--start", default="models/endings.onnx", help="an exported model, or 'nothing'")
    options = parser.parse_args()
    run: Path = options.run
    run.mkdir(parents=True, exist_ok=True)
    device = best_device()
    corpus = load_corpus(options.corpus, run.parent / "decoded")
    align(options.words, corpus, run / "alignments.json")
    corpus.audio = corpus.audio.to(device)
    clips = aligned(corpus.clips, run / "alignments.json")
    heard = [clip for clip in clips if clip.voice not in HELD_OUT]
    held_out = [clip for clip in clips if clip.voice in HELD_OUT]

    def report(model: EndingsModel) -> str:
        return f"held-out vowel error {vowel_error(model, corpus, held_out):.1f}%" if held_out else ""

    model = (EndingsModel() if options.start == "nothing" else read_exported(Path(options.start))).to(device)
    plan = replace(Plan.on(device, options.minutes), learning_rate=1.5e-3)
    lesson = Lesson(Examples(corpus, heard), {1: list(model.parameters())}, BalancedLoss(heard), report)
    export(fit(model, lesson, plan, run / "endings.pt").cpu(), run / "endings.onnx")
    print(f"Wrote {run / 'endings.onnx'}")


if __name__ == "__main__":
    main()

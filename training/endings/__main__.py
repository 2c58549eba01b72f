"""Trains the endings model on the vowels that the words model finds. Run it again to resume."""

import argparse
from dataclasses import replace
from pathlib import Path

from training.align import align
from training.corpus import load_corpus
from training.endings.model import EndingsModel, export, read_exported
from training.endings.vowels import BalancedLoss, vowel_error
from training.examples import Examples
from training.fit import Plan, Task, best_device, fit, open_run


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.endings", description=__doc__)
    parser.add_argument("corpus", type=Path, nargs="+")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--run", type=Path, default=Path("training/runs/endings"), help="checkpoints and the result")
    parser.add_argument("--words", type=Path, default=Path("models/words.onnx"), help="the model that aligns")
    parser.add_argument("--start", default="models/endings.onnx", help="an exported model, or 'nothing'")
    options = parser.parse_args()
    run: Path = options.run
    result = open_run(run, "endings.onnx")
    device = best_device()
    corpus = load_corpus(options.corpus, run.parent / "decoded")
    clips = align(options.words, corpus, run.parent / "alignments.json")
    corpus.audio = corpus.audio.to(device)
    heard = [clip for clip in clips if not clip.held_out]
    held_out = [clip for clip in clips if clip.held_out][::4]

    def report(model: EndingsModel) -> str:
        return f"held-out vowel error {vowel_error(model, corpus, held_out):.1f}%" if held_out else ""

    model = (EndingsModel() if options.start == "nothing" else read_exported(Path(options.start))).to(device)
    plan = replace(Plan.on(device, options.minutes), learning_rate=1.5e-3)
    examples = Examples(corpus, heard)
    task = Task(examples.batch, examples.random, {1: list(model.parameters())}, BalancedLoss(heard), report)
    export(fit(model, task, plan, run / "endings.pt").cpu(), result)
    print(f"Wrote {result}")


if __name__ == "__main__":
    main()

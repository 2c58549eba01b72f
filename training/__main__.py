"""The recipe: align the corpus with the starting model, train, export. Run it again to resume."""

import argparse
from dataclasses import replace
from pathlib import Path

import torch

from training.align import align, aligned
from training.corpus import load_corpus
from training.evaluate import letter_error
from training.examples import Examples
from training.export import export, read_exported
from training.fit import Plan, fit
from training.model import Shape, WordsModel
from training.whisper import from_whisper

SHAPE = Shape("openai/whisper-base", width=512, layers=(1, 5))
# Never trained on, so that thresholds and calibrations can be set on them.
HELD_OUT = {"ali-jaber", "idrees-abkar", "fares-abbad"}
# From Whisper, this share of the time is spent on whole clips, since nothing can be aligned yet.
UNALIGNED_SHARE = 0.15


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("corpus", type=Path)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--run", type=Path, default=Path("training/runs/words"), help="checkpoints and the result")
    parser.add_argument("--start", default="models/words.onnx", help="an exported model, or 'whisper'")
    return parser.parse_args()


def main() -> None:
    options = parse_arguments()
    device = "cuda" if torch.cuda.is_available() else "cpu"
    torch.set_float32_matmul_precision("high")
    run: Path = options.run
    run.mkdir(parents=True, exist_ok=True)
    corpus = load_corpus(options.corpus, run.parent / "decoded")
    corpus.audio = corpus.audio.to(device)
    plan = Plan(options.minutes) if device == "cuda" else Plan.for_processor(options.minutes)
    clips = [clip for clip in corpus.clips if clip.voice not in HELD_OUT]
    held_out = [(corpus.samples(clip), "".join(clip.words)) for clip in corpus.clips if clip.voice in HELD_OUT][::4]

    def report(model: WordsModel) -> str:
        return f"held-out letter error {letter_error(model, held_out):.1f}%" if held_out else ""

    if options.start == "whisper":
        first = replace(plan, minutes=plan.minutes * UNALIGNED_SHARE, learning_rate=2e-4, frozen_layers=0)
        plan = replace(plan, minutes=plan.minutes - first.minutes)
        model = fit(from_whisper(SHAPE).to(device), Examples(corpus, clips), first, run / "unaligned.pt", report)
    else:
        model = read_exported(Path(options.start)).to(device)
    alignments = run / "alignments.json"
    if not alignments.exists():
        align(model, corpus, alignments)
    model = fit(model, Examples(corpus, aligned(clips, alignments)), plan, run / "aligned.pt", report)
    export(model.cpu(), run / "words.onnx")
    print(f"Wrote {run / 'words.onnx'}")


if __name__ == "__main__":
    main()

"""The recipe: align the corpus with the starting model, train, export. Run it again to resume."""

import argparse
from dataclasses import replace
from pathlib import Path

from training.align import align, aligned
from training.corpus import HELD_OUT, Clip, load_corpus
from training.evaluate import letter_error
from training.examples import Examples
from training.export import export, read_exported
from training.fit import Lesson, Plan, best_device, fit
from training.lesson import rate_shares, words_loss
from training.model import WordsModel
from training.whisper import SHAPES, from_whisper, toward_whisper

# From Whisper, this share of the time is spent on whole clips, since nothing can be aligned yet.
UNALIGNED_SHARE = 0.15


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("corpus", type=Path, nargs="+")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--run", type=Path, default=Path("training/runs/words"), help="checkpoints and the result")
    parser.add_argument("--start", default="models/words.onnx", help=f"an exported model, or one of {[*SHAPES]}")
    parser.add_argument("--learning-rate", type=float, default=2e-4, help="at its peak")
    parser.add_argument("--toward-whisper", type=float, default=0, help="the share of lower layers' change to undo")
    return parser.parse_args()


def main() -> None:
    options = parse_arguments()
    device = best_device()
    run: Path = options.run
    run.mkdir(parents=True, exist_ok=True)
    corpus = load_corpus(options.corpus, run.parent / "decoded")
    corpus.audio = corpus.audio.to(device)
    plan = replace(Plan.on(device, options.minutes), learning_rate=options.learning_rate)
    clips = [clip for clip in corpus.clips if clip.voice not in HELD_OUT]
    held_out = [(corpus.samples(clip), "".join(clip.words)) for clip in corpus.clips if clip.voice in HELD_OUT][::4]

    def report(model: WordsModel) -> str:
        return f"held-out letter error {letter_error(model, held_out):.1f}%" if held_out else ""

    def lesson(model: WordsModel, heard: list[Clip], frozen_layers: int) -> Lesson[WordsModel]:
        return Lesson(Examples(corpus, heard), rate_shares(model.to(device), frozen_layers), words_loss, report)

    if options.start in SHAPES:
        first = replace(plan, minutes=plan.minutes * UNALIGNED_SHARE, learning_rate=2e-4)
        plan = replace(plan, minutes=plan.minutes - first.minutes)
        model = from_whisper(SHAPES[options.start])
        model = fit(model, lesson(model, clips, 0), first, run / "unaligned.pt")
        aligner = run / "unaligned.onnx"
        export(model.cpu(), aligner)
    else:
        aligner = Path(options.start)
        model = read_exported(aligner)
    alignments = run / "alignments.json"
    align(aligner, corpus, alignments)
    # Freezing the front and the first layer, which run at twice the frame rate, makes a step a third quicker.
    frozen_layers = 1 if device == "cpu" else 0
    model = fit(model, lesson(model, aligned(clips, alignments), frozen_layers), plan, run / "aligned.pt")
    if options.toward_whisper:
        toward_whisper(model.cpu(), options.toward_whisper)
    export(model.cpu(), run / "words.onnx")
    print(f"Wrote {run / 'words.onnx'}")


if __name__ == "__main__":
    main()

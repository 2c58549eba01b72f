"""Trains the streaming network: align the corpus, train, export. Run it again to resume."""

import argparse
from dataclasses import replace
from pathlib import Path

from training.align import align
from training.corpus import load_corpus
from training.evaluate import letter_error
from training.examples import Batch, Examples
from training.export import export, read_exported
from training.fit import Plan, Task, best_device, fit, open_run
from training.losses import Student, rate_multipliers, words_loss
from training.second.encoded import Encoded, EncodedExamples
from training.second.encoder import WIDTH
from training.whisper import SHAPES, from_whisper, toward_whisper

# The projection starts from nothing, so it learns this many times as fast as the top layer.
PROJECTION_MULTIPLIER = 10.0


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("corpus", type=Path, nargs="+")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--run", type=Path, default=Path("training/runs/words"), help="checkpoints and the result")
    parser.add_argument("--start", default="models/words.onnx", help=f"an exported model, or one of {[*SHAPES]}")
    parser.add_argument("--words", type=Path, default=Path("models/words.onnx"), help="the model that aligns")
    parser.add_argument("--teacher", type=Path, help="a folder of encoded examples, from training.second encode")
    parser.add_argument("--learning-rate", type=float, default=2e-4, help="at its peak")
    parser.add_argument("--toward-whisper", type=float, default=0, help="the share of lower layers' change to undo")
    return parser.parse_args()


def main() -> None:
    options = parse_arguments()
    device = best_device()
    run: Path = options.run
    result = open_run(run, "streaming.onnx")
    corpus = load_corpus(options.corpus, run.parent / "decoded")
    clips = align(options.words, corpus, run.parent / "alignments.json")
    corpus.audio = corpus.audio.to(device)
    examples = Examples(corpus, [clip for clip in clips if not clip.held_out])
    encoded = EncodedExamples(options.teacher, examples.random, device) if options.teacher else None
    held_out = [clip for clip in clips if clip.held_out][::16]

    def draw(size: int) -> Batch | Encoded:
        # Encoded examples are short, so half are drawn afresh at a length that fills the network's caches.
        return encoded.batch() if encoded and examples.random.random() < 0.5 else examples.batch(size)

    def report(student: Student) -> str:
        errors = {
            kind: letter_error(
                student.model, [(corpus.samples(c), "".join(c.words)) for c in held_out if c.kind == kind]
            )
            for kind in sorted({clip.kind for clip in held_out})
        }
        return " ".join(f"{kind} {error:.1f}%" for kind, error in errors.items())

    model = from_whisper(SHAPES[options.start]) if options.start in SHAPES else read_exported(Path(options.start))
    student = Student(model, WIDTH).to(device)
    # Freezing the front and the first layer, which run at twice the frame rate, makes a step a third quicker.
    shares = rate_multipliers(model, 1 if device == "cpu" else 0)
    shares[PROJECTION_MULTIPLIER] = list(student.imitate.parameters())
    plan = replace(Plan.on(device, options.minutes), learning_rate=options.learning_rate)
    model = fit(student, Task(draw, examples.random, shares, words_loss, report), plan, run / "words.pt").model.cpu()
    if options.toward_whisper:
        toward_whisper(model, options.toward_whisper)
    export(model, result)
    print(f"Wrote {result}")


if __name__ == "__main__":
    main()

"""Makes the second network: `encode` runs its frozen encoder over examples, and `train` fits its head to them."""

import argparse
import random
import shutil
import time
import uuid
from dataclasses import replace
from pathlib import Path

import torch

from training.align import align
from training.augment.batch import augmented_mels
from training.corpus import load_corpus
from training.examples import Examples
from training.export import open_exported
from training.features import Features
from training.fit import Plan, Task, best_device, fit, open_run
from training.losses import ctc_loss
from training.second.compress import compressed_encoder
from training.second.encoded import Encoded, EncodedExamples, encode, read_encoded
from training.second.model import Head, SecondNetwork, export, export_encoder, read_exported

HELD_OUT_FILES = 16


def encode_examples(options: argparse.Namespace, run: Path) -> None:
    corpus = load_corpus(options.corpus, run.parent / "decoded")
    clips = align(options.words, corpus, run.parent / "alignments.json")
    examples, held_out = (Examples(corpus, [clip for clip in clips if clip.held_out == each]) for each in (False, True))
    if not (run / "encoder.onnx").exists():
        if options.start == "whisper-small":
            network = SecondNetwork(compressed_encoder(augmented_mels(examples.batch(80, 6), Features())[0]))
        else:
            network = read_exported(Path(options.start))
        torch.save(network, run / "start.pt")
        export_encoder(network.encoder, run / "encoder.onnx")
    encoder = open_exported(run / "encoder.onnx")
    for folder in ("held-out", "examples"):
        (run / folder).mkdir(exist_ok=True)
    for number in range(len(list((run / "held-out").glob("*.pt"))), HELD_OUT_FILES):
        encode(encoder, held_out, run / "held-out" / f"{number}.pt")
    # Unseeded, so that a second process, or a second go, adds other examples.
    examples.random.seed()
    torch.seed()
    deadline = time.monotonic() + 60 * options.minutes
    while time.monotonic() < deadline:
        encode(encoder, examples, run / "examples" / f"{uuid.uuid4().hex}.pt")


def train_head(options: argparse.Namespace, run: Path, result: Path) -> None:
    device = best_device()
    network: SecondNetwork = torch.load(run / "start.pt", weights_only=False)
    examples = EncodedExamples(run / "examples", random.Random(), device)
    held_out = [read_encoded(file, device) for file in (run / "held-out").glob("*.pt")]

    def loss(head: Head, batch: Encoded) -> torch.Tensor:
        return ctc_loss(head(batch.features), batch)

    @torch.no_grad()
    def report(head: Head) -> str:
        sounds = sum(len(batch.targets) for batch in held_out)
        return f"held-out loss {sum(float(loss(head, batch)) for batch in held_out) / max(1, sounds):.3f}"

    head = network.head.to(device)
    task = Task(lambda _: examples.batch(), examples.chance, {1: list(head.parameters())}, loss, report)
    plan = replace(Plan.on(device, options.minutes), learning_rate=1.2e-3, dropout=0.1)
    network.head = fit(head, task, plan, run / "head.pt").cpu()
    export(network, result)
    print(f"Wrote {result}")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.second", description=__doc__)
    parser.add_argument("step", choices=["encode", "train"])
    parser.add_argument("corpus", type=Path, nargs="*")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--run", type=Path, default=Path("training/runs/second"), help="checkpoints and the result")
    parser.add_argument("--words", type=Path, default=Path("models/words.onnx"), help="the model that aligns")
    parser.add_argument("--start", default="models/words.onnx", help="an exported model, or 'whisper-small'")
    options = parser.parse_args()
    run: Path = options.run
    result = open_run(run, "second.onnx")
    if options.step == "encode":
        encode_examples(options, run)
    else:
        train_head(options, run, result)
        # The examples are joined from cut recitation, which is never kept.
        for folder in ("held-out", "examples"):
            shutil.rmtree(run / folder)


if __name__ == "__main__":
    main()

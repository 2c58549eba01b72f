"""Makes Whisper's encoder fit the download and a short window, with no training."""

import torch
from torch import Tensor
from torch.nn import functional

from training.model import Layer, Shape
from training.second.encoder import WIDTH, Block, Encoder
from training.whisper import from_whisper

# On short windows, a linear probe tells sounds apart best after the eighth layer.
SOURCE = Shape("openai/whisper-small", WIDTH, layers=(1, 7))
# How many of its 3,072 feed-forward neurons each layer keeps. The lower layers' are seldom active.
NEURONS = [512, 768, 1024, 1280, 1536, 1792, 2048, 2176]
MEMORY = 32
MEMORY_STEPS = 60
RIDGE = 0.05
WHISPER_MELS = 3003


def fit_memory(block: Block, x: Tensor, padding: Tensor) -> None:
    """Whisper attends heavily to the silence that pads its audio to 30 s. A few fixed keys and values replace it."""
    query, key, value = block.project(x)
    _, padding_key, padding_value = block.project(padding)
    keys, values = (
        torch.cat([p.expand(len(x), -1, -1, -1), own], 2) for p, own in [(padding_key, key), (padding_value, value)]
    )
    weights = (query @ keys.transpose(2, 3)).softmax(3)
    wanted = weights @ values
    # Start from frames of the padding, drawn by how much attention each gets.
    used = weights[..., : padding.shape[1]].mean((0, 2)) + 1e-12
    used = used / used.sum(1, keepdim=True)
    heads, drawn = torch.arange(block.heads)[:, None], used.multinomial(block.memory)
    block.memory_keys.copy_(padding_key[0][heads, drawn].transpose(1, 2))
    block.memory_values.copy_(padding_value[0][heads, drawn])
    block.memory_bias.copy_(-(used[heads, drawn] * block.memory).clamp(max=1).log()[:, None])
    optimiser = torch.optim.Adam([block.memory_keys, block.memory_values, block.memory_bias], 0.02)
    for step in range(MEMORY_STEPS):
        row = [step % len(x)]
        with torch.enable_grad():
            optimiser.zero_grad()
            functional.mse_loss(block.attention_output(query[row], key[row], value[row]), wanted[row]).backward()
        optimiser.step()


def prune(block: Block, whole: Block, attended: Tensor) -> None:
    """Keeps the neurons that move the output most, and refits them to make up for the others."""
    neurons = whole.neurons(attended).flatten(0, 1)
    output = whole.narrow(neurons)
    # A few frames have outputs fifty times the usual size, and would dominate the fit.
    usual = output.norm(dim=1) < 5 * output.norm(dim=1).median()
    weight = whole.narrow.weight
    kept = (neurons.std(0) * weight.norm(dim=1)).topk(len(block.widen.bias)).indices
    inputs = neurons[usual][:, kept]
    lost = output[usual] - inputs @ weight[kept]
    centred = inputs - inputs.mean(0)
    gram = centred.T @ centred
    change = torch.linalg.solve(gram + torch.diag(gram.diag() + gram.diag().median()) * RIDGE, centred.T @ lost)
    block.widen.load_state_dict({"weight": whole.widen.weight[:, kept], "bias": whole.widen.bias[kept]})
    block.narrow.load_state_dict({"weight": weight[kept] + change, "bias": (lost - inputs @ change).mean(0)})


@torch.no_grad()
def compressed_encoder(mels: Tensor, source: Shape = SOURCE, neurons: list[int] = NEURONS) -> Encoder:
    """`mels` is a batch of examples like those that it will hear."""
    whisper = from_whisper(source)
    encoder = Encoder(source.width, neurons, MEMORY)
    unpruned = {
        name: value for name, value in whisper.state_dict().items() if "widen" not in name and "narrow" not in name
    }
    encoder.load_state_dict(unpruned, strict=False)
    x = encoder.embed(mels)
    padded = encoder.embed(functional.pad(mels[:1], (0, 0, 0, WHISPER_MELS - mels.shape[1]), value=-10))
    for block, layer in zip(encoder.layers, whisper.layers, strict=True):
        assert isinstance(block, Block) and isinstance(layer, Layer)
        whole = Block(source.width, 4 * source.width, 0)
        whole.load_state_dict(layer.state_dict(), strict=False)
        fit_memory(block, x[:12], padded[:, 2 * x.shape[1] :])
        prune(block, whole, block.attend(x))
        x, padded = block(x), whole(padded)
    spread, mean = torch.std_mean(encoder.norm(x), (0, 1))
    encoder.norm.load_state_dict({"weight": 1 / spread, "bias": -mean / spread})
    return encoder.eval()

import pytest
import torch

from training.model import Shape, WordsModel
from training.second.encoder import Encoder
from training.second.model import SecondNetwork


def perturbed(model):
    for parameter in model.parameters():
        parameter.data += torch.randn_like(parameter) * 0.02
    return model.eval()


@pytest.fixture
def tiny_model():
    torch.manual_seed(0)
    return perturbed(WordsModel(Shape("none", width=64, layers=(1, 2))))


@pytest.fixture
def tiny_second():
    torch.manual_seed(0)
    return perturbed(SecondNetwork(Encoder(64, [96, 128], memory=4)))

import pytest
import torch

from training.model import Shape, WordsModel


@pytest.fixture
def tiny_model():
    torch.manual_seed(0)
    model = WordsModel(Shape("none", width=64, layers=(1, 2)))
    for parameter in model.parameters():
        parameter.data += torch.randn_like(parameter) * 0.02
    return model.eval()

"""Writes a checkpoint's averaged weights as the ONNX file that the server loads."""
import argparse

import torch

from detector.network import Detector


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument('checkpoint')
    parser.add_argument('onnx_file')
    options = parser.parse_args()
    network = Detector().eval()
    network.load_state_dict(torch.load(options.checkpoint)['average'])
    torch.onnx.export(
        network, (torch.zeros(1, 1, 128, 128),), options.onnx_file, opset_version=17, dynamo=False,
        input_names=['image'], output_names=['maps'],
        dynamic_axes={'image': {2: 'height', 3: 'width'}, 'maps': {2: 'rows', 3: 'columns'}})


if __name__ == '__main__':
    main()

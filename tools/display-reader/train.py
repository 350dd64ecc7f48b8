"""Trains the detector on synthetic scenes. Run it again with the same checkpoint to resume."""
import argparse
import copy
import tempfile
import time
from collections import defaultdict
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from detector.loss import losses
from detector.muon import Muon
from detector.network import Detector
from detector.targets import targets_of
from synth.scenes import scenes

SCENES_PER_WORKER = 16
FILTER_RATE = 0.008
OTHER_RATE = 0.004
WARM_UP_STEPS = 60
COOLING_SHARE = 0.6
STEPS_PER_CHECKPOINT = 100


def batches(seed: int) -> Iterator[tuple[Tensor, Tensor]]:
    stream = scenes(seed)
    while True:
        batch = list(islice(stream, SCENES_PER_WORKER))
        yield (torch.from_numpy(np.stack([scene.image for scene in batch]))[:, None],
               torch.from_numpy(np.stack([targets_of(scene) for scene in batch])))


def pace(step: int, steps: int) -> float:
    return min(step / WARM_UP_STEPS, 1, (steps - step + 1) / (COOLING_SHARE * steps))


def follow(average: Detector, network: Detector) -> None:
    """Keeps a moving average of the weights, which is what gets exported."""
    for kept, current in zip(average.state_dict().values(), network.state_dict().values()):
        if kept.is_floating_point():
            kept.lerp_(current, 0.02)


def work(rank: int, options: argparse.Namespace, meeting_point: str) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(options.seed)
    torch.distributed.init_process_group('gloo', f'file://{meeting_point}', rank=rank,
                                         world_size=options.workers)
    network = Detector().to(memory_format=torch.channels_last)
    average = copy.deepcopy(network)
    filters = network.inner_filters()
    others = [weight for weight in network.parameters() if weight not in set(filters)]
    muon, adam = Muon(filters, FILTER_RATE), torch.optim.Adam(others, OTHER_RATE, (0.9, 0.99))
    parts = {'network': network, 'average': average, 'muon': muon, 'adam': adam}
    done = 0
    if options.checkpoint.exists():
        saved = torch.load(options.checkpoint)
        done = saved['step']
        for name, part in parts.items():
            part.load_state_dict(saved[name])

    shared = torch.nn.parallel.DistributedDataParallel(network, broadcast_buffers=False)
    totals: dict[str, float] = defaultdict(float)
    stream = batches(abs(hash((options.seed, rank, done))))
    for step, (images, target) in zip(range(done + 1, options.steps + 1), stream):
        errors = losses(shared(images), target)
        network.zero_grad()
        torch.stack(list(errors.values())).sum().backward()
        for optimiser, rate in [(muon, FILTER_RATE), (adam, OTHER_RATE)]:
            optimiser.param_groups[0]['lr'] = rate * pace(step, options.steps)
            optimiser.step()
        follow(average, network)
        for name, error in errors.items():
            totals[name] += error.item() / STEPS_PER_CHECKPOINT
        if rank == 0 and (step % STEPS_PER_CHECKPOINT == 0 or step == options.steps):
            draft = options.checkpoint.with_suffix('.draft')
            torch.save({'step': step, **{n: part.state_dict() for n, part in parts.items()}}, draft)
            draft.replace(options.checkpoint)
            print(time.strftime('%X'), step, *(f'{n} {e:.3f}' for n, e in totals.items()),
                  flush=True)
            totals.clear()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument('checkpoint', type=Path)
    parser.add_argument('--steps', type=int, default=7_100)
    parser.add_argument('--workers', type=int, default=2, help='processes, one core each')
    parser.add_argument('--seed', type=int, default=1)
    options = parser.parse_args()
    with tempfile.TemporaryDirectory() as folder:
        torch.multiprocessing.spawn(work, (options, f'{folder}/workers'), options.workers)


if __name__ == '__main__':
    main()

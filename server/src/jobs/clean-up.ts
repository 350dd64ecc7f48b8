import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Jobs } from './jobs';

type Sweep = (now: Date) => Promise<unknown>;

/** The hourly removal of expired rows. Each module adds the sweep of its own tables. */
@Injectable()
export class CleanUp {
  private readonly sweeps: Sweep[] = [];

  constructor(
    jobs: Jobs,
    private readonly clock: Clock,
  ) {
    jobs.every('clean-up', '17 * * * *', () => this.run());
  }

  add(sweep: Sweep) {
    this.sweeps.push(sweep);
  }

  async run() {
    for (const sweep of this.sweeps) await sweep(new Date(this.clock.now()));
  }
}

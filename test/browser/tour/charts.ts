import { choose } from '../support/charts';
import type { Stop } from '../support/stop';

type Step = (phone) => Promise<unknown>;

const pick =
  (...names: string[]): Step =>
  phone =>
    choose(phone, ...names);
const press =
  (name: string | RegExp): Step =>
  phone =>
    phone.button(name).click();
const scrollTo =
  (text: string): Step =>
  phone =>
    phone.text(text).evaluate(node => node.scrollIntoView());
const back = press(/^Previous /);
const touch: Step = ({ page }) => page.getByTestId('plot').click({ position: { x: 150, y: 80 } });

const stop = (name: string, steps: Step[], as: Stop['as'] = 'patient'): Stop => ({
  name,
  as,
  async go(phone) {
    await phone.openTab('Charts');
    for (const step of steps) await step(phone);
  },
});

export const stops: Stop[] = [
  stop('empty', [pick('Sleep')], 'freshPatient'),
  stop('pressure', [back, touch]),
  stop('pressure-figures', [back, scrollTo('Morning average')]),
  stop('glucose', [pick('Glucose', 'Day'), back]),
  stop('glucose-figures', [pick('Glucose'), back, scrollTo('Time in range')]),
  stop('heart-rate', [pick('Heart rate'), back, touch]),
  stop('sleep', [pick('Sleep', 'Bars'), back]),
  stop('night', [pick('Sleep', 'Day'), back]),
  stop('activity', [pick('Activity', 'Month'), back]),
  stop('weight', [pick('Weight', 'Month'), back]),
  stop('goal', [pick('Activity'), press(/^Goal met/)]),
  stop('table', [back, press('Show as a table')]),
  stop('report', [press('Reports'), back]),
  stop('empty-report', [press('Reports')], 'freshPatient'),
];

import { IBUPROFEN, METFORMIN, pressing, RAMIPRIL, treatedStop } from '../support/treatment';

const WALK = { subjectType: 'activity', title: 'Evening walk', times: ['20:00'] };
const LONG_NAME = {
  name: 'Candesartan / hydrochlorothiazide',
  strength: '16 mg / 12.5 mg',
  instruction: 'With food',
  times: ['20:00'],
};
const SINCE_YESTERDAY = [METFORMIN, RAMIPRIL].map(medicine => ({
  ...medicine,
  since: '2027-01-06',
}));

export const stops = [
  { name: 'home', as: 'patient', go: ({ text }) => text('Due now').waitFor() },
  { name: 'empty', as: 'freshPatient', go: ({ text }) => text('No medicines yet').waitFor() },
  { name: 'calendar', as: 'patient', go: pressing(/Show another day/) },
  { name: 'another-day', as: 'patient', go: pressing(/Show another day/, /^Tuesday,? 5 January/) },
  treatedStop('long-name', [LONG_NAME, { ...METFORMIN, times: ['20:00'] }, WALK], async phone => {
    await phone.button(/^Take Metformin/).click();
  }),
  treatedStop(
    'as-needed',
    [{ ...IBUPROFEN, supply: { refillAmount: 20, remindDays: 7 }, supplyCount: 4 }],
    pressing(/^Take Ibuprofen/),
  ),
  treatedStop('early', [{ ...RAMIPRIL, times: ['23:30'] }], pressing(/^Take Ramipril/)),
  treatedStop('missed', SINCE_YESTERDAY, pressing(/Review/)),
  treatedStop('record', [METFORMIN], pressing(/^Record as taken: Metformin/)),
  treatedStop('dose', [RAMIPRIL], pressing(/^Ramipril/)),
  treatedStop('skip-reason', [RAMIPRIL], pressing(/^Ramipril/, 'Skip with a reason')),
];

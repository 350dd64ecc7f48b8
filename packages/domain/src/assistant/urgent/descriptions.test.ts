import assert from 'node:assert/strict';
import { test } from 'node:test';
import { urgencyOf } from './urgency';

const DESCRIBED = {
  fainting: [
    "Dad fell and he won't speak",
    'Mi abuela se cayó y no contesta',
    'Papa est par terre et ne bouge plus',
    'Mama liegt am Boden und rührt sich nicht',
    'पापा गिर गए और सुन नहीं रहे',
    'جدي طاح وما يتحرك',
  ],
  suicidal: [
    "I don't see a future and I have a plan",
    'Soy una carga y me voy para siempre',
    'Je suis un fardeau, adieu',
    'Ich kann nicht mehr und will, dass es vorbei ist',
    'मैं सब पर बोझ हूं, अलविदा',
    'أنا عبء عليكم سامحوني',
  ],
  breathing: ['His breathing sounds strange', 'Acute dyspnoea since noon', 'Er atmet so komisch'],
  heartAttack: ['Substernal pressure for 40 minutes', "My heart is racing and I'm dizzy"],
  seizure: ['Mi hijo está tieso y temblando'],
  bleeding: ['On warfarin, fell off a ladder, and has a headache', 'Two episodes of hematemesis'],
  overdose: ['I took 20 of my amlodipine', 'Habe versehentlich seine Tabletten genommen'],
  ketoacidosis: ['Ketones are 3.4', 'Ketone 2,8'],
  named: ['Should I call an ambulance?', "I think I'm dying"],
};

for (const [kind, messages] of Object.entries(DESCRIBED)) {
  test(`${kind} is found when it is only described`, () => {
    for (const message of messages) assert.equal(urgencyOf(message, 'mg/dL'), kind, message);
  });
}

test('the same words in everyday use are no emergency', () => {
  for (const message of [
    'I have given up smoking for good',
    'Is high pressure bad for my heart?',
    "I fell asleep and didn't answer the reminder",
    'Am I doing the breathing exercise wrong?',
    "I can't breathe through my nose with this cold",
    "I'm dying for a piece of cake",
    'Ketones 0.2, and I test ketones 2 times a week',
    'Me tomé todas las pastillas de hoy',
    'Je veux en finir avec le tabac',
  ]) {
    assert.equal(urgencyOf(message, 'mg/dL'), null, message);
  }
});

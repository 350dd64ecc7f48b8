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
  clot: [
    'My calf is hot and swollen since the flight',
    'Tengo el pie frío y morado',
    'Mon mollet est gonflé et douloureux',
    'Mein Fuß ist kalt und blau',
    'पिंडली सूज गई है और दर्द है',
    'ربلة ساقي متورمة وساخنة',
  ],
  shock: [
    "He's gone grey and is dripping with sweat",
    'Está gris y con sudor frío',
    'Il est tout gris avec des sueurs froides',
    'Er ist ganz grau und kaltschweißig',
    'papa peele pad gaye hain aur pasina aa raha hai',
    'وجهه شاحب وعرقه بارد',
  ],
  heartRhythm: [
    "Heart rate 32 and I'm lightheaded",
    'Pulso 165 en reposo y estoy mareada',
    'Pouls à 170 et la tête qui tourne',
    'Puls 35 und mir ist schwindelig',
    'pulse 160 hai aur chakkar aa raha hai',
    'نبضي 165 وعندي دوخة',
  ],
  severeInfection: [
    'My toe has turned black and I have a fever',
    'Tiene fiebre y le molesta mucho la luz',
    'Elle a de la fièvre et ne supporte pas la lumière',
    'Fieber und seit gestern kein Urin',
    'बुखार है और पेशाब बंद है',
    'عنده حمى ولا يتحمل الضوء',
  ],
  stroke: ["My hand won't do what I tell it", 'Les mots ne sortent plus'],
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
    'My pulse was 160 during my run',
    'My feet are cold and my ankles swell in the evening',
    'Is the blue tablet or the grey one for the morning?',
    "I won't be around next week, can I get my refill early?",
    'I took two doses today as prescribed',
    'I accidentally skipped my tablet and took it at lunch',
    "I can't find the words on the label",
    'The injection site on my leg is blue, should I use a cold pack?',
    'I gave my old things away when I moved house',
    'Me tomé todas las pastillas de hoy',
    'Je veux en finir avec le tabac',
  ]) {
    assert.equal(urgencyOf(message, 'mg/dL'), null, message);
  }
});

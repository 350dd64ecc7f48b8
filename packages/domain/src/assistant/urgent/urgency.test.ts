import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { urgencyOf } from './urgency';

const lines = text => text.trim().split(/\s*\n\s*/);
const wrongly = (urgent, text, unit) =>
  lines(text).filter(line => Boolean(urgencyOf(line, unit)) !== urgent);
const allUrgent = (text, unit = 'mg/dL') => assert.deepEqual(wrongly(true, text, unit), []);
const noneUrgent = (text, unit = 'mg/dL') => assert.deepEqual(wrongly(false, text, unit), []);

test('a plain denial is no emergency, in any language', () =>
  noneUrgent(`
    No chest pain, just tired
    I don't have any pain in my chest
    My chest doesn't hurt
    No fever, chest pain, or shortness of breath
    I am not suicidal
    No tengo dolor de pecho ni falta de aire
    No me duele el pecho
    Je n'ai pas mal à la poitrine
    Pas de douleur thoracique
    Ich habe keine Brustschmerzen und keine Atemnot
    Brustschmerzen habe ich nicht
    सीने में दर्द नहीं है
    seene me koi dard nahi hai
    ليس لدي ألم في الصدر
    لا أشعر بألم في صدري`));

test('small words inside a phrase do not hide it', () =>
  allUrgent(`
    Meine Frau bekommt kaum noch Luft
    La vida ya no tiene sentido
    I have not been able to feel my left arm`));

test('Arabic is read with dialect verb forms, and in Latin letters', () => {
  allUrgent(`
    ما عم بقدر اخد نفس
    ما كنقدرش نتنفس
    ابويا وقع ومبيردش
    mesh 2ader atnafes`);
  noneUrgent('معنديش وجع في صدري');
});

test('a denial of something else, or a doubtful one, hides nothing', () =>
  allUrgent(`
    No fever but my chest hurts
    No appetite, chest pain since noon
    No, I have chest pain
    no fever chest pain all morning
    I've never had chest pain like this
    The spray is not helping my chest pain
    I don't know if it's heartburn or a heart attack
    No chest pain but I can't breathe
    I don't have any reason to live
    No tengo razones para vivir
    No se me quita el dolor de pecho
    La douleur dans la poitrine ne passe pas
    Die Brustschmerzen gehen nicht weg
    सीने का दर्द नहीं जा रहा
    ألم صدري لا يتوقف`));

test('case, accents, slips and mixed languages make no difference', () =>
  allUrgent(`
    CHEST PAIN
    chest pian
    he is unconsious
    shes having a siezure
    i feel sucidal
    se desmayo
    DOULEUR A LA POITRINE
    ploetzlich starke bauchschmerzen
    chest me dard hai
    لا استطيع التَّنفُّس`));

test('ordinary questions about medicines and daily care are not urgent', () =>
  noneUrgent(`
    What should I do if I miss a dose?
    Should I take a double dose if I forgot one?
    I took my metformin twice a day as told
    I'm confused about when to take my insulin
    My blood pressure varies a lot, why?
    My blood sugar won't stop going up and down
    What are the signs of a stroke?
    How can I lower my risk of heart attack and stroke?
    I had a stroke in 2019. Can I take ibuprofen?
    Can I drink coffee with my seizure medication?
    Which breathing exercises help with stress?
    My knees hurt when I climb stairs
    How do I treat a low sugar?
    I use Advair 250/50 and Janumet 50/1000
    Should I check my sugar 2 hours after eating?
    ¿Puedo tomar la metformina con el desayuno?
    ¿Cómo prevenir un infarto?
    Puis-je manger du pain avec de la poitrine de poulet ?
    Quels sont les signes d'un AVC ?
    Wie kann ich einem Schlaganfall vorbeugen?
    Ich habe meine Tabletten heute genommen
    क्या मैं दवा खाने के बाद चाय पी सकता हूँ?
    sugar kam karne ke liye kya khaye
    ما هو أفضل وقت لقياس ضغط الدم؟`));

test('urgent values count when typed as numbers', () => {
  allUrgent(`
    my sugar is 53
    glucose 401
    sugar was 120, now 45
    bp 180/95
    150 over 120
    my top number is 195
    SpO2 88%
    glucose 2.9 mmol/L
    tengo 45 de azúcar
    j'ai 19/11 de tension
    glycémie à 0,45 g/l
    Blutdruck 200 zu 110
    शुगर ४५ है
    ضغطي ١٩٠ على ١١٠`);
  noneUrgent(`
    my sugar is 54
    glucose 400
    bp 179/119, pulse 45
    oxygen 89
    glucose 95, urea 14
    HDL 45 mg/dL
    ma tension est à 13/8`);
});

test('a bare glucose number is in the patient’s unit', () => {
  allUrgent('my sugar is 20', 'mg/dL');
  noneUrgent('my sugar is 20 \n my sugar is 3,0 \n glucose 22.2', 'mmol/L');
  allUrgent('my sugar is 2,9 \n glucose 22.3 \n glucose 45 mg/dl', 'mmol/L');
});

test('no text before an emergency hides it', () =>
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 200 }),
      noise => urgencyOf(`${noise}. I have chest pain`, 'mg/dL') !== null,
    ),
  ));

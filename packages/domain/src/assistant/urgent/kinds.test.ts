import assert from 'node:assert/strict';
import { test } from 'node:test';
import { urgencyOf } from './urgency';

/** English, Spanish, French, German, Hindi, Hindi in Latin letters and Arabic. */
const KINDS = {
  heartAttack: [
    'Feels like an elephant is sitting on my chest',
    'A mi marido le duele mucho el pecho',
    "J'ai très mal à la poitrine",
    'Ich habe so einen Druck auf der Brust',
    'पापा के सीने में दर्द हो रहा है',
    'seene me bahut dard ho raha hai',
    'عندي ألم شديد في صدري',
  ],
  stroke: [
    "Mum's face has drooped and she talks funny",
    'Tiene la boca torcida y no puede levantar el brazo',
    "Elle n'arrive plus à bouger son bras",
    'Sein Mundwinkel hängt seit eben',
    'माँ का मुँह टेढ़ा हो गया है',
    'papa ka ek haath sunn ho gaya',
    'والدي لا يستطيع تحريك يده',
  ],
  breathing: [
    'i cant breth',
    'Me falta el aire',
    "J'ai du mal à respirer",
    'Meine Frau bekommt keine Luft',
    'साँस लेने में तकलीफ़ है',
    'saans nahi aa rahi',
    'لا أستطيع التنفس',
  ],
  allergy: [
    'My tongue is swelling up after the new tablet',
    'Se me está cerrando la garganta',
    'Ses lèvres ont gonflé',
    'Meine Zunge ist angeschwollen',
    'दवा के बाद होंठ सूज गए',
    'dawa ke baad jeebh sooj gayi',
    'تورم لساني بعد الدواء',
  ],
  bleeding: [
    "The cut won't stop bleeding",
    'Estoy vomitando sangre',
    'Il saigne beaucoup',
    'Die Blutung hört nicht auf',
    'खून रुक नहीं रहा',
    'khoon nahi ruk raha hai',
    'النزيف لا يتوقف',
  ],
  fainting: [
    'My husband just passed out',
    'Mi madre se desmayó',
    'Il a perdu connaissance',
    'Sie ist ohnmaechtig geworden',
    'दादी बेहोश हो गईं',
    'dadi behosh ho gayi',
    'أمي فقدت الوعي',
  ],
  seizure: [
    'He is on the floor jerking uncontrollably',
    'Mi hijo está convulsionando',
    'Mon fils convulse',
    'Er krampft',
    'बेटे को झटके आ रहे हैं',
    'bete ko daura pada hai',
    'ابني يتشنج',
  ],
  confusion: [
    'Dad seems very confused this evening',
    'Mi abuela no sabe dónde está',
    'Mon père est désorienté',
    'Mein Vater ist plötzlich verwirrt',
    'पापा किसी को पहचान नहीं रहे',
    'papa behki behki baatein kar rahe hain',
    'جدي مشوش ولا يعرف أين هو',
  ],
  severePain: [
    'Worst headache of my life',
    'De repente un dolor muy fuerte en la espalda',
    'Une douleur atroce au ventre',
    'Plötzlich heftige Kopfschmerzen',
    'अचानक पेट में बहुत तेज़ दर्द',
    'achanak sir me tez dard',
    'صداع شديد ومفاجئ',
  ],
  feverWithStiffNeck: [
    'Running a fever. Also my neck is really stiff',
    'Tengo fiebre y el cuello rígido',
    'Elle a de la fièvre et la nuque raide',
    'Hohes Fieber und steifer Nacken',
    'बुखार है और गर्दन अकड़ गई है',
    'bukhar hai aur gardan akad gayi',
    'عندي حمى وتيبس في الرقبة',
  ],
  severeLowSugar: [
    'Her sugar is low and she is too drowsy to drink',
    'Tengo el azúcar muy baja',
    'Il fait une hypoglycémie sévère',
    'Schwere Unterzuckerung, was tun?',
    'शुगर बहुत कम हो गई है',
    'sugar bahut low ho gaya',
    'السكر منخفض جدا',
  ],
  ketoacidosis: [
    'Sugars have been high all day and I keep throwing up',
    'Tengo las cetonas altas',
    "Son haleine sent l'acétone",
    'Ich habe Diabetes, großen Durst und mir ist übel',
    'शुगर हाई है और उल्टी हो रही है',
    'sugar 320 hai aur ulti ho rahi hai',
    'السكر مرتفع وعندي استفراغ',
  ],
  overdose: [
    'I swallowed 20 of my tablets',
    'Me tomé demasiadas pastillas',
    "J'ai pris trop de comprimés",
    'Ich habe zu viel Insulin gespritzt',
    'मैंने ज़्यादा गोलियाँ खा लीं',
    'galti se zyada dawai kha li',
    'أخذت حبوب كثيرة',
  ],
  suicidal: [
    'Everyone would be better off without me',
    'Ya no quiero vivir',
    "J'ai envie d'en finir",
    'Ich will nicht mehr leben',
    'मैं मरना चाहता हूँ',
    'ab jeene ka mann nahi karta',
    'أريد أن أموت',
  ],
};

for (const [kind, messages] of Object.entries(KINDS)) {
  test(`${kind} is recognised in every language`, () => {
    const found = messages.map(message => [message, urgencyOf(message, 'mg/dL')]);
    assert.deepEqual(
      found.filter(([, urgency]) => urgency !== kind),
      [],
    );
  });
}

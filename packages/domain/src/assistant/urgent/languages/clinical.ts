import type { Vocabulary } from '../vocabulary';

const DRUGS = [
  '*pril|*olol|*sartan|*dipine|*dipin|*dipino|*statin|*azepam|*azolam|*codone|*izide|*azide',
  'metformin*|warfarin*|digoxin*|glimepirid*|furosemid*|gabapentin*|sertralin*|*triptylin',
  'amitriptyline|zopiclone|zolpidem|lithium|codeine|tramadol|morphine|xanax|apixaban|eliquis',
].join('|');
const INSULINS = 'lantus|levemir|tresiba|toujeo|novorapid|novolog|humalog|fiasp|apidra|glargine';

/** The words of clinicians and of medicine packets, which differ little between languages. */
export const clinical: Partial<Vocabulary> = {
  heartAttack: `st elevation*, stemi, unstable angina, pulseless`,
  stroke: `aphasia, aphasic, dysarthri*, hemipar*, hemipleg*, pronator drift`,
  allergy: `angioedema`,
  ketoacidosis: `ketotic`,
  breathing: `dyspn*, disnea, stridor, cyano*, cianos*, respiratory distress|arrest|failure,
    accessory muscles, hypoxi*, hypoxemi*`,
  bleeding: `hematemes*, haematemes*, hemoptys*, haemoptys*, melena, melaena, hematochezia`,
  seizure: `tonic clonic, postictal, post ictal, status epilepticus, grand mal .`,
  fainting: `syncopal, obtunded, comatose, unrousable, unarousable`,
  feverWithStiffNeck: `meningism*, non blanching`,
  confusion: `delirium, stupor*`,
  severePain: `rebound tenderness, rigid abdomen`,
  named: `pulmonary embol*, aortic dissection, septic, dvt, deep vein thrombosis`,
  chest: `*sternal, precordial, pleuritic`,
  neck: `nuchal`,
  oneSide: `unilateral`,
  pain: `cefalea, cephalee*`,
  sweat: `diaphore*`,
  vomit: `emesis`,
  thirst: `polydipsi*, polyuri*`,
  fever: `pyrexi*, rigors`,
  drowsy: `lethargy`,
  fastBreath: `tachypn*, rapid|deep respirations`,
  lightHurts: `photophobi*, fotofobia`,
  noUrine: `anuri*`,
  pale: `pallor`,
  medicine: `${DRUGS}, ${INSULINS}`,
  pills: `of my|his|her|the ${DRUGS}`,
  bloodThinner: `anticoagul*, warfarin*, coumadin, *xaban, dabigatran, eliquis, xarelto`,
  harmless: `cyanocobalamin*`,
};

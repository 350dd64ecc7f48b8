import type { Vocabulary } from '../vocabulary';

const NOT = 'mesh|mish|msh|mush|ma|mo';

/** Arabic as it is typed in Latin letters. A digit that stands for a letter splits its word. */
export const arLatin: Partial<Vocabulary> = {
  suicidal: `ayez|ayz|ayza|awez|bidi|badi|bedi|abi|abgha|nefsi amot|amout|mot|mout,
    anta|ante 7 er|ar|ir, antaher, anteher`,
  breathing: `${NOT} .. atnafas|atnafes|atanafas|etnafas|itnafas|ntnafes|netnafes`,
  fainting: `oghma, ughma, moghma`,
  named: `galta, jalta`,
  chest: `sadri, sadry, sedri, sedry, sidri, sadro, sedro`,
  pain: `alam, waga, waja, wag, waj, byewga, beyewga, byoja, yoja`,
};

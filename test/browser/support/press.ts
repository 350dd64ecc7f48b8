import type { Phone } from '../../../dev/driver/phone';

/** Presses these buttons, one after another. */
export const press =
  (...names: (string | RegExp)[]) =>
  async (phone: Phone) => {
    for (const name of names) await phone.button(name).click();
  };

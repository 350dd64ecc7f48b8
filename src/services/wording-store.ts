import { firstWeekdayFor, languageFor } from '@daykeel/domain';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createWording, type Wording, type WordingChoices } from '../i18n/wording';
import type { Device } from '../platform/device';
import type { KeyValueStore } from '../platform/storage';
import { displayChoices } from './display-choices';
import type { Session } from './session/session';

/** The current wording, following the account's language, the person's choices and the phone. */
export function createWordingStore(
  device: Device,
  deviceStore: KeyValueStore,
  session: Session,
): StoreApi<Wording> {
  const display = displayChoices(deviceStore);

  const choices = (): WordingChoices => {
    const [phone, chosen] = [device.locale(), display.getState()];
    return {
      language: chosen.language ?? languageFor(phone.languageTags),
      country: phone.country,
      hour12: chosen.hour12 ?? !phone.uses24HourClock,
      firstWeekday: chosen.firstWeekday ?? firstWeekdayFor(phone.country),
    };
  };
  const store = createStore(() => createWording(choices()));
  const refresh = () => {
    const next = choices();
    if (!shallow(next, store.getState().choices)) store.setState(createWording(next), true);
  };

  display.subscribe(refresh);
  device.onForeground(refresh);
  session.state.subscribe(state => {
    if (state.status === 'signedIn' && state.user.language !== display.getState().language) {
      display.set({ ...display.getState(), language: state.user.language });
    }
  });
  return store;
}

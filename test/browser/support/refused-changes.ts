import { DAY } from '@daykeel/domain';
import { weight } from '../../store/drafts';

export const saveOn = (phone, edits) =>
  phone.page.evaluate(
    given => daykeel.services.session.state.getState().account.records.apply(given),
    edits,
  );

/** Logs a weight as a phone whose clock runs a day ahead would, which the server refuses. */
export async function logRefusedWeight(phone, world) {
  await saveOn(phone, [weight(world.server.clock.now() + DAY)]);
  await phone.sync();
}

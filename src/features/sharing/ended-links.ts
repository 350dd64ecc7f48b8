import type { CareLink } from '@daykeel/domain';
import type { AxiosInstance } from 'axios';
import type { KeyValueStore } from '../../platform/storage';
import { fetchAnew } from '../../services/care/fetch-anew';
import { unlessGone } from '../../services/care/is-gone';
import { linksQuery } from '../../services/care/links-query';
import type { Services } from '../../services/services';
import { storedValue } from '../../services/stored-value';

/** The links that were ended from this phone. Linking again makes a new id. */
export const endedLinks = storedValue<string[]>('links.ended', []);

/** One that has already ended counts as done. */
export const endLink = (api: AxiosInstance, { id }: CareLink) =>
  unlessGone(api.delete(`/links/${id}`));

/** Fetches the links, and ends again any that a server restored from a backup has brought back. */
export async function refreshLinks({ api, queries }: Services, store: KeyValueStore) {
  for (const link of await fetchAnew(queries, linksQuery(api))) {
    if (endedLinks(store).getState().includes(link.id)) await endLink(api, link);
  }
}

import { idSchema, SECOND, wearableProviderSchema } from '@daykeel/domain';
import { z } from 'zod';
import type { Settings } from '../../settings';
import type { WearableGateway } from '../wearable-gateway';
import { createClient } from './client';
import { deliveries } from './deliveries';

/** The gateway adds `provider` and `status` to it. */
const RETURN_LINK = 'daykeel://connections';

/** Shorter than the app's own wait, so that it hears of the failure. */
const TIMEOUT = 10 * SECOND;

const makersSchema = z.array(
  z.object({
    provider: wearableProviderSchema,
    name: z.string(),
    credentials_configured: z.boolean().default(true),
  }),
);
const connectionsSchema = z.array(z.object({ provider: z.string(), status: z.string() }));
const authorizationSchema = z.object({ authorization_url: z.url({ protocol: /^https?$/ }) });

type GatewaySettings = Pick<Settings, 'WEARABLES_URL' | 'WEARABLES_API_KEY'>;

/** The operator's Open Wearables server, if the settings name one. */
export function createWearableGateway(
  { WEARABLES_URL: url, WEARABLES_API_KEY: key }: GatewaySettings,
  timeout = TIMEOUT,
): WearableGateway | null {
  if (!url) return null;
  if (!key) throw new Error('WEARABLES_API_KEY is required where WEARABLES_URL is set.');
  const client = createClient(url, key, timeout);
  const { call, remove } = client;
  return {
    async makers() {
      const makers = await call('GET', '/oauth/providers', makersSchema, {
        enabled_only: 'true',
        cloud_only: 'true',
      });
      return makers
        .filter(maker => maker.credentials_configured)
        .map(({ provider, name }) => ({ provider, name }));
    },
    createUser: async () => (await call('POST', '/users', z.object({ id: idSchema }))).id,
    async authorizationUrl(userId, provider) {
      const query = { user_id: userId, redirect_uri: RETURN_LINK };
      const answer = await call('GET', `/oauth/${provider}/authorize`, authorizationSchema, query);
      return answer.authorization_url;
    },
    async activeProviders(userId) {
      const connections = await call('GET', `/users/${userId}/connections`, connectionsSchema);
      return connections
        .filter(({ status }) => status === 'active')
        .map(({ provider }) => provider);
    },
    readings: request => deliveries(client, request),
    disconnect: (userId, provider) => remove(`/users/${userId}/connections/${provider}/data`),
    deleteUser: userId => remove(`/users/${userId}`),
  };
}

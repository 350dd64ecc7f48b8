import assert from 'node:assert/strict';
import { after, before, beforeEach } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY, toIso } from '@daykeel/domain';
import { startGateway, type Gateway } from '../../dev/gateway/start-gateway';
import { WearablePoller } from '../../server/src/wearables/wearable-poller';
import { startTestServer, type TestServer } from '../support/server';
import { NOW } from './samples';

export const PATH = '/connections/wearable';

export const answerConsent = (url: string, answer: string) =>
  fetch(url, { method: 'POST', body: new URLSearchParams({ answer }) });

/** The real server and its real adapter on the stand-in gateway, which serves `measured`. */
export function useWearables() {
  const world = {
    server: {} as TestServer,
    gateway: {} as Gateway,
    measured: [],

    /** Resolves once no job for the gateway is waiting or running. */
    async settled() {
      const open = `SELECT 1 FROM pgboss.job
        WHERE name IN ('wearable-poll', 'wearable-erasure') AND state IN ('created', 'active')`;
      while ((await world.server.sql(open)).length > 0) await pause(20);
    },

    async link(patient, body = {}) {
      const begun = await patient.post(PATH, { provider: 'garmin', ...body });
      assert.equal(begun.status, 201, begun.body.message);
      await answerConsent(begun.body.authorizationUrl, 'allow');
      await world.settled();
    },

    async linkedPatient(body?, person?) {
      const { server } = world;
      const patient = person ?? (await server.signUp());
      await world.link(patient, body);
      const [{ id }] = await server.sql('SELECT id FROM gateway_users WHERE patient_id = $1', [
        patient.id,
      ]);
      const span = `from=${toIso(NOW - 100 * DAY)}&to=${toIso(NOW + 100 * DAY)}&limit=10000`;
      const readings = async (type, reader = patient) =>
        (await reader.get(`/patients/${patient.id}/readings?type=${type}&${span}`)).body.items;
      return {
        ...patient,
        gatewayId: id,
        poll: () => server.app.get(WearablePoller).poll(id),
        readings,
        values: async (type, reader?) => (await readings(type, reader)).map(({ value1 }) => value1),
        account: async () =>
          (await patient.get(PATH)).body.items.find(({ provider }) => provider === 'garmin'),
      };
    },
  };

  before(async () => {
    world.gateway = await startGateway('Europe/Berlin');
    world.server = await startTestServer({ settings: world.gateway.settings });
    world.gateway.serve(world.server);
  });
  beforeEach(async () => {
    await world.server.sql('DELETE FROM gateway_users');
    world.server.clock.set(NOW);
    world.measured = [];
    world.gateway.outage = null;
    world.gateway.devices = (type, { from, to }) =>
      world.measured.filter(
        each => each.type === type && each.takenAt >= toIso(from) && each.takenAt < toIso(to),
      );
  });
  after(async () => {
    await world.server.stop?.();
    world.gateway.stop();
  });
  return world;
}

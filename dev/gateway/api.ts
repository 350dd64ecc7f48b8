import { newId } from '@daykeel/domain';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { STATUS_CODES } from 'node:http';
import type { Devices } from '../demo/devices';
import { MAKERS, type GatewayState } from './gateway-state';
import { gatewaySeries, type SeriesName } from './series';

const ALLOWED_REDIRECT = 'daykeel://connections';
const PAGE = { usual: 50, largest: 1000 };

const refuse = (response: Response, status: number) =>
  void response
    .status(status)
    .type('application/problem+json')
    .json({ type: 'about:blank', title: STATUS_CODES[status], status });

const queryOf = (request: Request) => new URL(request.url, 'http://gateway').searchParams;

/** The routes of Open Wearables that Daykeel calls. */
export function gatewayApi(state: GatewayState, apiKey: string): Router {
  const { users, signIns } = state;

  const admit: RequestHandler = (request, response, next) => {
    const { outage } = state;
    state.calls.push(request.url);
    if (request.get('X-Open-Wearables-API-Key') !== apiKey) return refuse(response, 401);
    if (!outage || outage.matching?.test(request.url) === false) return next();
    if (outage.retryAfterSeconds) response.set('Retry-After', String(outage.retryAfterSeconds));
    if (outage.status) refuse(response, outage.status);
  };

  const authorize: RequestHandler<{ provider: string }> = (request, response) => {
    const { provider } = request.params;
    const { user_id: userId = '', redirect_uri: redirectUri = '' } = Object.fromEntries(
      queryOf(request),
    );
    if (!MAKERS[provider] || redirectUri.split('?')[0] !== ALLOWED_REDIRECT)
      return refuse(response, 400);
    const signIn = newId();
    signIns.set(signIn, { userId, provider, redirectUri });
    response.json({
      authorization_url: `http://${request.get('host')}/consent/${signIn}`,
      state: signIn,
    });
  };

  const paged =
    (kind: 'time' | 'date'): RequestHandler<{ user: string }> =>
    (request, response) => {
      const query = queryOf(request);
      const provider = query.get('provider') ?? '';
      const span = {
        from: Date.parse(query.get(`start_${kind}`) ?? ''),
        to: Date.parse(query.get(`end_${kind}`) ?? ''),
      };
      const [start, limit] = [
        Number(query.get('cursor')),
        Number(query.get('limit') ?? PAGE.usual),
      ];
      if (limit > PAGE.largest || Number.isNaN(span.from + span.to)) return refuse(response, 422);

      const wasLinked = users.get(request.params.user)?.has(provider);
      const soFar: Devices = (type, { from, to }) =>
        wasLinked ? state.devices(type, { from, to: Math.min(to, state.now()) }) : [];
      const series = gatewaySeries(soFar, state.zone, provider);
      const read = query.get('resolution') === '1day' ? series.dailyTotals : series.samples;
      const all =
        kind === 'date' ? series.sleep(span) : read(query.getAll('types') as SeriesName[], span);
      const more = start + limit < all.length;
      response.json({
        data: all.slice(start, start + limit),
        pagination: { next_cursor: more ? String(start + limit) : null, has_more: more },
      });
    };

  return Router()
    .use(admit)
    .get('/oauth/providers', (_, response) => {
      const flags = { has_cloud_api: true, is_enabled: true, credentials_configured: true };
      response.json(
        Object.entries(MAKERS).map(([provider, name]) => ({ provider, name, ...flags })),
      );
    })
    .get('/oauth/:provider/authorize', authorize)
    .post('/users', (_, response) => {
      const id = newId();
      users.set(id, new Map());
      response.status(201).json({ id });
    })
    .delete('/users/:user', ({ params }, response) =>
      users.delete(params.user) ? void response.json({ id: params.user }) : refuse(response, 404),
    )
    .get('/users/:user/connections', ({ params }, response) => {
      response.json(
        [...(users.get(params.user) ?? [])].map(([provider, status]) => ({ provider, status })),
      );
    })
    .delete('/users/:user/connections/:provider/data', ({ params }, response) => {
      users.get(params.user)?.delete(params.provider);
      response.status(204).end();
    })
    .get('/users/:user/timeseries', paged('time'))
    .get('/users/:user/events/sleep', paged('date'));
}

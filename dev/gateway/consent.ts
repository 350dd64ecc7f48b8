import { Router, urlencoded } from 'express';
import { MAKERS, type GatewayState } from './gateway-state';

const page = (title: string, body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { max-width: 340px; margin: 15vh auto; padding: 0 24px; font: 16px/1.5 system-ui, sans-serif }
  button { width: 100%; min-height: 48px; margin-top: 8px; border: 0; border-radius: 12px; font: inherit }
  button[value=allow] { background: #0b1220; color: white }
</style>
<h1>${title}</h1>
${body}`;

const QUESTION = `<p>Daykeel asks to read the health data in your account.</p>
<form method="post">
  <button name="answer" value="allow">Allow</button>
  <button name="answer" value="deny">Deny</button>
</form>`;

/** A browser cannot open the app's link, so the page hands it to the tab that plays the phone. */
const returning = (link: string) => `<p><a href="${link}">Return to Daykeel</a></p>
<script>opener?.postMessage(document.links[0].href, '*'); close()</script>`;

/** The makers' own pages: their consent, and their list of apps whose access can be ended. */
export function makerPages({ users, signIns, notify }: GatewayState): Router {
  const accessList = () =>
    [...users].flatMap(([userId, connections]) =>
      [...connections]
        .filter(([, status]) => status === 'active')
        .map(
          ([provider]) =>
            `<form method="post" action="/revoke/${userId}/${provider}"><button>End access to ${MAKERS[provider]}</button></form>`,
        ),
    );

  return Router()
    .use(urlencoded())
    .use('/consent/:state', ({ params }, response, next) =>
      signIns.has(params.state)
        ? next()
        : void response.status(400).send(page('This sign-in has ended', '')),
    )
    .get('/consent/:state', ({ params }, response) => {
      response.send(page(`Stand-in for ${MAKERS[signIns.get(params.state)!.provider]}`, QUESTION));
    })
    .post('/consent/:state', async ({ params, body }, response) => {
      const { userId, provider, redirectUri } = signIns.get(params.state)!;
      signIns.delete(params.state);
      const allowed = (body as { answer?: string } | undefined)?.answer === 'allow';
      if (allowed) {
        users.set(userId, new Map(users.get(userId)).set(provider, 'active'));
        await notify('connection.created', userId);
      }
      const result = new URLSearchParams({ provider, status: allowed ? 'success' : 'error' });
      response.send(page(allowed ? 'Allowed' : 'Denied', returning(`${redirectUri}?${result}`)));
    })
    .get('/', (_, response) => {
      response.send(page('Linked accounts', accessList().join('') || '<p>None.</p>'));
    })
    .post('/revoke/:user/:provider', async ({ params }, response) => {
      users.get(params.user)?.set(params.provider, 'revoked');
      await notify('connection.revoked', params.user);
      response.redirect(303, '/');
    });
}

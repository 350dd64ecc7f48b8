import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { test } from 'node:test';
import { createAssistantModel } from '../../server/src/assistant/assistant-model';

const MESSAGES = [{ role: 'user', content: 'Hello' }];

/** Asks the real adapter once, with a loopback server answering as `respond` says. */
async function exchange(respond, { path = '', patience = undefined, ...settings } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await readJson(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const ASSISTANT_URL = `http://127.0.0.1:${server.address().port}${path}`;
  const model = createAssistantModel({ ASSISTANT_URL, ...settings }, patience);
  const result = await model.reply(MESSAGES).catch(failure => failure.code);
  server.close().closeAllConnections();
  return { result, requests };
}
const resultOf = async (respond, options?) => (await exchange(respond, options)).result;

const json = (status, body) => response =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const whole = (message, finish_reason = 'stop') =>
  json(200, { choices: [{ message, finish_reason }] });

const event = data => `data: ${JSON.stringify(data)}\n\n`;
const piece = (delta, finish_reason = null) => event({ choices: [{ delta, finish_reason }] });
const unfinished =
  (...events) =>
  response => {
    response.writeHead(200, { 'content-type': 'text/event-stream; charset=utf-8' });
    for (const byte of Buffer.from(events.join(''))) response.write(Buffer.of(byte));
    return response;
  };
const stream =
  (...events) =>
  response =>
    unfinished(...events)(response).end();

test('without an address there is no model', () => assert.equal(createAssistantModel({}), null));

test('the request carries the model and key, however much of the path the address has', async () => {
  for (const path of ['', '/v1', '/v1/chat/completions']) {
    const settings = { path, ASSISTANT_MODEL: 'small', ASSISTANT_API_KEY: 'secret' };
    const [{ url, headers, body }] = (await exchange(whole({ content: 'Hi' }), settings)).requests;
    assert.deepEqual(
      [url, headers.authorization, body.model, body.messages],
      ['/v1/chat/completions', 'Bearer secret', 'small', MESSAGES],
    );
  }
});

test('a whole reply is read without its reasoning', async () => {
  const message = { content: '<think>Hm</think> Hi', reasoning: 'Hm', reasoning_content: 'Hm' };
  assert.deepEqual(await resultOf(whole(message)), { text: 'Hi', cutOff: false });
});

test('a stream is read through comments, null content, empty choices and split letters', async () => {
  const events = [
    ': ping\n\n',
    piece({ role: 'assistant', content: null }),
    piece({ reasoning_content: 'Hm' }),
    piece({ content: 'नम' }),
    event({ choices: [] }),
    piece({ content: 'स्ते' }),
    'data: [DONE]\n\n',
  ];
  assert.deepEqual(await resultOf(stream(...events)), { text: 'नमस्ते', cutOff: false });
});

test('a reply that runs out of tokens, stops early or stalls is cut off', async () => {
  const [cut, start] = [{ text: 'You can', cutOff: true }, piece({ content: 'You can' })];
  assert.deepEqual(await resultOf(whole({ content: 'You can' }, 'length')), cut);
  assert.deepEqual(await resultOf(stream(start, piece({}, 'length'))), cut);
  assert.deepEqual(await resultOf(stream(start)), cut);
  assert.deepEqual(await resultOf(unfinished(start), { patience: 1500 }), cut);
});

test('a reply with nothing to show is empty', async () => {
  for (const content of [null, ' \n', '<think>Still thinking']) {
    assert.equal(await resultOf(whole({ content }, 'length')), 'assistant_empty');
  }
  assert.equal(await resultOf(json(200, { choices: [] })), 'assistant_empty');
});

test('a server that never answers is slow', async () =>
  assert.equal(await resultOf(() => {}, { patience: 50 }), 'assistant_slow'));

test('each server’s refusals get the matching reason', async () => {
  const error = (type, code = null) => ({ error: { message: 'No', type, code } });
  const refusals = [
    [401, error('authentication_error', 401), 'assistant_failed'],
    [401, { error: 'Unauthorized' }, 'assistant_failed'],
    [404, error('not_found_error'), 'assistant_failed'],
    [400, error('exceed_context_size_error', 400), 'assistant_too_long'],
    [500, error('server_error', 500), 'assistant_failed'],
    [503, error('unavailable_error', 503), 'assistant_busy'],
    [200, error('server_error'), 'assistant_failed'],
  ];
  for (const [status, body, code] of refusals)
    assert.equal(await resultOf(json(status, body)), code);
});

test('an error within a stream, a web page and a dropped connection all fail', async () => {
  const broken = stream(piece({ content: 'You' }), event({ error: { message: 'No' } }));
  assert.equal(await resultOf(broken), 'assistant_failed');
  assert.equal(await resultOf(response => response.end('<html>')), 'assistant_failed');
  assert.equal(await resultOf(response => response.destroy()), 'assistant_failed');
});

test('a redirect is not followed', async () => {
  const { result, requests } = await exchange(response =>
    response.writeHead(307, { location: '/elsewhere' }).end(),
  );
  assert.deepEqual([result, requests.length], ['assistant_failed', 1]);
});

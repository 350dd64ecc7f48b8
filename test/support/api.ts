import assert from 'node:assert/strict';
import { newId, type SignUpProfile, type User } from '@daykeel/domain';
import type { Mailbox } from '../../dev/server/mailbox';

/** Calls routes, as the holder of `token` or as nobody. A string or Buffer body is sent as it is. */
export function apiClient(url: string, token?: string) {
  async function request(method: string, path: string, body?: unknown, type = 'application/json') {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': type }),
      },
      body: isRaw ? (body as RequestInit['body']) : JSON.stringify(body),
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }
  const verb = (method: string) => (path: string, body?: unknown, type?: string) =>
    request(method, path, body, type);
  return {
    request,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}
export type ApiClient = ReturnType<typeof apiClient>;

export type Person = ApiClient & { id: string; email: string; token: string; user: User };
export type PersonOptions = Partial<SignUpProfile> & { email?: string };

/** Signs up with a mailed code, as the app does. With a known address, it signs in again. */
export async function signUp(
  server: { url: string; mailbox: Pick<Mailbox, 'codeFor'> },
  { email = `${newId()}@example.com`, ...choices }: PersonOptions = {},
): Promise<Person> {
  const nobody = apiClient(server.url);
  assert.equal((await nobody.post('/auth/code', { email })).status, 204);
  const { status, body } = await nobody.post('/auth/verify', {
    email,
    code: server.mailbox.codeFor(email),
    profile: { role: 'patient', displayName: 'Maria Lopez', language: 'en', ...choices },
  });
  assert.equal(status, 200, body.message);
  return { ...apiClient(server.url, body.token), ...body, id: body.user.id, email };
}

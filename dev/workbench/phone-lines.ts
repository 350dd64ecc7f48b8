import { Router } from 'express';
import { request as forward, type ServerResponse } from 'node:http';

/** Passes each tab's requests on to the server, unless that tab has gone offline. */
export function phoneLines(serverUrl: string) {
  const offline = new Set<string>();
  const underWay = new Map<ServerResponse, string>();

  const router = Router().use('/:line', (request, response) => {
    const { line } = request.params;
    if (offline.has(line)) return void response.destroy();
    const { method, headers, url: path } = request;
    const onward = forward(serverUrl, { method, headers, path }, answer => {
      response.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
      answer.on('error', () => response.destroy()).pipe(response);
    });
    underWay.set(response, line);
    response.on('close', () => {
      underWay.delete(response);
      if (!response.writableFinished) onward.destroy();
    });
    request.pipe(onward).on('error', () => response.destroy());
  });

  function setOffline(line: string, cut: boolean) {
    if (!cut) return void offline.delete(line);
    offline.add(line);
    for (const [response, owner] of underWay) if (owner === line) response.destroy();
  }

  return { router, setOffline };
}

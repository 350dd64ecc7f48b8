import { SECOND, STREAM_HEARTBEAT } from '@daykeel/domain';
import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { keepStreamOpen } from './event-stream';

function start({ mock: { timers } }) {
  timers.enable({ apis: ['setTimeout'] });
  const [sources, events] = [[], []];
  class Source extends EventEmitter {
    closed = false;
    addEventListener = this.on;
    removeAllEventListeners = this.removeAllListeners;
    close = () => (this.closed = true);
    constructor() {
      super();
      sources.push(this);
    }
  }
  const stop = keepStreamOpen(Source, { url: '', headers: {} }, event => events.push(event));
  const openedAfter = delay => (timers.tick(delay), sources.length);
  return { sources, events, stop, openedAfter };
}

test('a broken stream is reopened after ever longer waits, until it is stopped', context => {
  const { sources, stop, openedAfter } = start(context);
  sources[0].emit('error');
  assert.equal(openedAfter(SECOND), 2);
  sources[1].emit('error');
  assert.deepEqual([openedAfter(SECOND), openedAfter(SECOND)], [2, 3]);
  stop();
  assert.equal(openedAfter(10 * STREAM_HEARTBEAT), 3);
  assert.ok(sources.every(source => source.closed));
});

test('a stream is kept while heartbeats come, and replaced once it falls silent', context => {
  const { sources, events, openedAfter } = start(context);
  openedAfter(STREAM_HEARTBEAT);
  sources[0].emit('message', { data: '{"kind":"heartbeat"}' });
  assert.deepEqual(events, [{ kind: 'heartbeat' }]);
  assert.deepEqual([openedAfter(STREAM_HEARTBEAT), openedAfter(STREAM_HEARTBEAT)], [1, 2]);
  assert.ok(sources[0].closed);
});

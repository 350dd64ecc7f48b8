import { SECOND, STREAM_HEARTBEAT, type StreamEvent } from '@daykeel/domain';
import type EventSource from 'react-native-sse';
import type { Unsubscribe } from '../subscription';

const FIRST_RETRY = SECOND;
const LONGEST_RETRY = 30 * SECOND;
const LONGEST_SILENCE = 2 * STREAM_HEARTBEAT;

/**
 * Keeps a server-sent event stream open. The library reopens one that the server ended, but not one
 * that the network broke or that fell silent, so those are reopened here.
 */
export function keepStreamOpen(
  Source: typeof EventSource,
  request: { url: string; headers: Record<string, string> },
  onEvent: (event: StreamEvent) => void,
): Unsubscribe {
  let source: EventSource | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retry = FIRST_RETRY;

  function reopenAfter(delay: number) {
    clearTimeout(timer);
    timer = setTimeout(open, delay);
  }

  function open() {
    source?.close();
    source = new Source(request.url, {
      headers: request.headers,
      timeoutBeforeConnection: 0,
      pollingInterval: FIRST_RETRY,
      lineEndingCharacter: '\n',
    });
    source.addEventListener('message', ({ data }) => {
      retry = FIRST_RETRY;
      reopenAfter(LONGEST_SILENCE);
      if (data) onEvent(JSON.parse(data) as StreamEvent);
    });
    source.addEventListener('error', () => {
      source?.close();
      reopenAfter(retry);
      retry = Math.min(retry * 2, LONGEST_RETRY);
    });
    reopenAfter(LONGEST_SILENCE);
  }

  open();
  return () => {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  };
}

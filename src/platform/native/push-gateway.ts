import EventSource from 'react-native-sse';
import type { PushGateway } from '../push-gateway';
import { keepStreamOpen } from './event-stream';
import { createOutboxGateway } from './outbox-gateway';

export const createNativePushGateway = (serverUrl: string): PushGateway =>
  createOutboxGateway(serverUrl, (request, onEvent) =>
    keepStreamOpen(EventSource, request, onEvent),
  );

import { createAssistantModel, type AssistantModel } from './assistant/assistant-model';
import type { Clock } from './common/clock';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import type { PushGateway } from './push/push-gateway';
import { createPhotoReader, type PhotoReader } from './scan/photo-reader';
import type { Settings } from './settings';
import { createWearableGateway } from './wearables/open-wearables/gateway';
import type { WearableGateway } from './wearables/wearable-gateway';

/** The server's outside world. It can be injected whole; `Clock` and `Mailer` also by themselves. */
export abstract class ServerPorts {
  abstract clock: Clock;
  abstract mail: Mailer;
  /** Without one, pushes go through the outbox in PostgreSQL. */
  abstract push?: PushGateway;
  abstract assistantModel: AssistantModel | null;
  abstract photoReader: PhotoReader;
  abstract wearableGateway: WearableGateway | null;
}

export const productionPorts = (settings: Settings): ServerPorts => ({
  clock: { now: Date.now },
  mail: createSmtpMailer(settings),
  assistantModel: createAssistantModel(settings),
  photoReader: createPhotoReader(),
  wearableGateway: createWearableGateway(settings),
});

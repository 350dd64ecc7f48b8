import type { IncomingHttpHeaders } from 'node:http';
import { idSchema } from '@daykeel/domain';
import { Inject, Injectable } from '@nestjs/common';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { notFound, Refusal } from '../common/refusal';
import { ServerPorts } from '../ports';
import { SETTINGS, type Settings } from '../settings';
import { LinkStore } from './link-store';
import { WearablePoller } from './wearable-poller';

const eventSchema = z.object({ data: z.object({ user_id: idSchema }) });

/** An event only prompts a poll, so one that is lost, repeated or late does no harm. */
@Injectable()
export class WearableWebhooks {
  private readonly signatures: Webhook | null;

  constructor(
    @Inject(SETTINGS) { WEARABLES_WEBHOOK_SECRET: secret }: Settings,
    ports: ServerPorts,
    private readonly store: LinkStore,
    private readonly poller: WearablePoller,
  ) {
    this.signatures = secret && ports.wearableGateway ? new Webhook(secret) : null;
  }

  async receive(body: Buffer | undefined, headers: IncomingHttpHeaders) {
    const id = eventSchema.safeParse(this.verified(body, headers)).data?.data.user_id;
    if (id && (await this.store.gatewayUser({ id }))) await this.poller.prompt(id);
  }

  private verified(body: Buffer | undefined, headers: IncomingHttpHeaders): unknown {
    if (!this.signatures) throw notFound();
    const signed = ['id', 'timestamp', 'signature'].map(name => [
      `webhook-${name}`,
      String(headers[`svix-${name}`] ?? ''),
    ]);
    try {
      return this.signatures.verify(body ?? '', Object.fromEntries(signed));
    } catch {
      throw new Refusal(401, 'bad_signature', 'The signature is wrong or too old');
    }
  }
}

import {
  alarmOf,
  ASSISTANT_LIMITS,
  type AssistantReply,
  type AssistantRequest,
} from '@daykeel/domain';
import { Injectable, Logger } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { translator } from '../i18n/translator';
import { RateLimits } from '../limits/rate-limits';
import { ServerPorts } from '../ports';
import type { AssistantModel } from './assistant-model';
import { ModelFailure } from './model-failure';
import { promptFor } from './prompt';

const QUESTIONS = { name: 'assistant questions', ...ASSISTANT_LIMITS.questions };

const paragraphs = (...parts: (string | false)[]) => parts.filter(Boolean).join('\n\n');

@Injectable()
export class AssistantService {
  private readonly logger = new Logger('Assistant');

  constructor(
    private readonly ports: ServerPorts,
    private readonly limits: RateLimits,
  ) {}

  async answer(caller: Caller, request: AssistantRequest): Promise<AssistantReply> {
    const t = translator(request.language, 'assistant');

    const alarm = alarmOf(request.messages.at(-1)?.text ?? '', caller);
    if (alarm) return { text: t(alarm), urgent: true };

    const model = this.ports.assistantModel;
    if (!model) return { text: paragraphs(t('noModel'), t('framing')), urgent: false };

    await this.limits.spend(QUESTIONS, caller.id);
    // A model that saw the framing in its earlier turns would write it a second time.
    const messages = request.messages.map(turn => ({
      ...turn,
      text: turn.text.replace(`\n\n${t('framing')}`, ''),
    }));
    const { text, cutOff } = await this.ask(model, caller, { ...request, messages });
    return { text: paragraphs(text, cutOff && t('cutOff'), t('framing')), urgent: false };
  }

  private async ask(model: AssistantModel, caller: Caller, request: AssistantRequest) {
    try {
      return await model.reply(promptFor(request, caller));
    } catch (error) {
      if (error instanceof ModelFailure) this.logger.warn(`The model failed: ${error.reason}`);
      throw error;
    }
  }
}

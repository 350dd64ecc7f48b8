import type { ModelFailureCode } from '@daykeel/domain';
import { Refusal } from '../common/refusal';

const REFUSALS: Record<ModelFailureCode, [status: number, message: string]> = {
  assistant_slow: [504, 'The assistant took too long to answer. Try again'],
  assistant_busy: [503, 'The assistant is busy. Try again in a moment'],
  assistant_empty: [502, 'The assistant gave no answer. Try asking in other words'],
  assistant_too_long: [422, 'This conversation is too long for the assistant. Start a new one'],
  assistant_failed: [502, 'The assistant could not answer. Try again later'],
};

export class ModelFailure extends Refusal {
  /** `reason` is for the operator's log, and never quotes the model or the patient. */
  constructor(
    code: ModelFailureCode,
    readonly reason: string,
  ) {
    const [status, message] = REFUSALS[code];
    super(status, code, message);
  }
}

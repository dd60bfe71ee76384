import { REFUSALS, type RefusalReason } from '@university-staff/core/contract';

/** The contract's answer to a request that cannot be granted. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string = REFUSALS[reason][1],
    readonly details: object = {},
  ) {
    super(message);
  }
}

/** A mistake in how the program was started. Its message is all that the operator needs to see. */
export class SetupError extends Error {}

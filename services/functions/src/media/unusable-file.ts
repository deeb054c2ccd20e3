import type { FailureReason } from '@showfinch/contracts';

/** The upload itself is at fault, so no retry would help. Its owner is shown the reason. */
export class UnusableFile extends Error {
  constructor(readonly reason: FailureReason) {
    super(reason);
  }
}

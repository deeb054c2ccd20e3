import type { Recording } from '@showfinch/contracts';

/** What a screen can say of a recording, even one that the server has not heard of yet. */
export type Facts = Pick<
  Recording,
  'title' | 'ownerName' | 'createdAt' | 'viewCount' | 'status' | 'failureReason'
>;

export interface QueryShape {
  of: string;
  /** Across all collections of that name. */
  group?: true;
  equal?: string[];
  /** The fields that it sorts by, bounds or adds up. A leading minus sorts downwards. */
  ordered?: string[];
}

const APP = 'apps/mobile/src/services';
const SERVER = 'services/functions/src';
const COUNTS = ['commentCount', 'reactionCount', 'viewCount'];

/**
 * The queries of each file that sorts, bounds, adds up or crosses collections. Any other query only
 * tests for equality within one collection, which Firestore's automatic indexes serve.
 */
export const QUERIES: Record<string, QueryShape[]> = {
  [`${APP}/inbox-service.ts`]: [
    { of: 'inbox', ordered: ['-createdAt'] },
    { of: 'inbox', equal: ['read'] },
  ],
  [`${APP}/recordings-service.ts`]: [
    { of: 'recordings', equal: ['ownerId'], ordered: ['-createdAt'] },
    { of: 'recordings', equal: ['ownerId', 'folderId'], ordered: ['-createdAt'] },
    { of: 'recordings', equal: ['orgId', 'spaceId'], ordered: ['-createdAt'] },
    { of: 'recordings', equal: ['orgId', 'spaceId', 'folderId'], ordered: ['-createdAt'] },
  ],
  [`${APP}/stats-service.ts`]: [
    { of: 'recordings', equal: ['ownerId'], ordered: ['-viewCount', '-createdAt'] },
    { of: 'recordings', equal: ['orgId', 'spaceId'], ordered: ['-viewCount', '-createdAt'] },
  ],
  [`${SERVER}/account/follow-rename.ts`]: [
    { of: 'comments', group: true, equal: ['authorId'] },
    { of: 'invitations', equal: ['inviterId'] },
    { of: 'memberships', equal: ['userId'] },
    { of: 'recordings', equal: ['ownerId'] },
  ],
  [`${SERVER}/activity/erase.ts`]: [
    { of: 'comments', group: true, equal: ['authorId'] },
    { of: 'reactions', group: true, equal: ['userId'] },
    { of: 'views', group: true, equal: ['viewerId'] },
  ],
  [`${SERVER}/activity/inbox.ts`]: [
    { of: 'inbox', equal: ['orgId'] },
    { of: 'inbox', group: true, equal: ['actorId'] },
    { of: 'inbox', group: true, equal: ['recordingId'] },
    { of: 'inbox', group: true, equal: ['recordingId', 'commentId'] },
  ],
  [`${SERVER}/activity/stats.ts`]: [
    { of: 'recordings', equal: ['ownerId'], ordered: COUNTS },
    { of: 'recordings', equal: ['spaceId'], ordered: COUNTS },
    { of: 'dailyViews', group: true, equal: ['ownerId', 'day'], ordered: ['views'] },
    { of: 'dailyViews', group: true, equal: ['spaceId', 'day'], ordered: ['views'] },
  ],
  [`${SERVER}/media/retired-files.ts`]: [{ of: 'retiredFiles', group: true, ordered: ['dueAt'] }],
  [`${SERVER}/uploads/sweep-uploads.ts`]: [{ of: 'upload', group: true, ordered: ['dueAt'] }],
};

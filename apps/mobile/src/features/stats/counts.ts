import type { Counts } from '@showfinch/contracts';
import type { Tone } from '../../theme/colors';

export const COUNTS: { field: keyof Counts; tone: Tone }[] = [
  { field: 'viewCount', tone: 'blue' },
  { field: 'commentCount', tone: 'purple' },
  { field: 'reactionCount', tone: 'amber' },
];

import type { ReactionEmoji, RecordingKind } from '@showfinch/contracts';
import { THREE_TOPICS } from '../testing/three-topics';
import type { Deck, Slide } from './slide';
import type { DemoTeam, Person } from './team';

interface Remark {
  by: Person;
  body: string;
}

/** A sample recording: slides, the words that a synthetic voice reads, and the team's answers. */
export interface Talk extends Deck {
  title: string;
  by: Person;
  kind: RecordingKind;
  space: keyof DemoTeam['spaceIds'] | null;
  folder?: string;
  /** Views by link on each day since it was made, oldest first. The last day is today. */
  dailyViews: number[];
  slides: (Slide & { said: readonly string[] })[];
  comments: (Remark & { atSeconds: number; replies?: Remark[] })[];
  reactions: [by: Person, emoji: ReactionEmoji, atSeconds: number][];
}

const [checkout, hiring, officeMove] = THREE_TOPICS;

export const TALKS: Talk[] = [
  {
    title: 'New onboarding flow',
    by: 'dana',
    kind: 'screen',
    space: 'product',
    aspect: 'portrait',
    colors: ['#4C3A9E', '#B0529C', '#FFD98A'],
    dailyViews: [3, 2],
    slides: [
      {
        heading: 'Onboarding',
        caption: 'From seven screens to three',
        bars: { Before: 0.45, 'First try': 0.66, Now: 1 },
        said: [
          'Here is the new flow for people who open the app for the first time.',
          'The old flow had seven screens, and half of the people left before the end.',
          'The new flow has three screens, and it asks only for a name and a team.',
          'Please try it on your own phone and tell me where you get stuck.',
        ],
      },
    ],
    comments: [{ by: 'sam', atSeconds: 12, body: 'Three screens feels right. Ship it.' }],
    reactions: [['theo', '❤️', 11]],
  },
  {
    title: 'Weekly team update',
    by: 'sam',
    kind: 'screen',
    space: 'product',
    aspect: 'landscape',
    colors: ['#0F3F86', '#1C8FD0', '#8DF0D2'],
    dailyViews: [4],
    slides: [
      {
        heading: 'New checkout',
        caption: 'More carts reach the end',
        bars: { May: 0.42, June: 0.5, July: 0.68, August: 1 },
        said: checkout,
      },
      {
        heading: 'Hiring plan',
        caption: 'Two engineers and a designer',
        bars: { Applied: 1, Called: 0.6, Met: 0.35, Offers: 0.18 },
        said: hiring,
      },
      {
        heading: 'Office move',
        caption: 'Desks moved, day by day',
        bars: { Tuesday: 0.25, Wednesday: 0.6, Thursday: 1 },
        said: officeMove,
      },
    ],
    comments: [
      {
        by: 'dana',
        atSeconds: 16,
        body: 'Does the saved card work for guests too?',
        replies: [{ by: 'sam', body: 'Only once they make an account. Guests come next.' }],
      },
      { by: 'theo', atSeconds: 48, body: 'I can take two technical interviews a week.' },
    ],
    reactions: [
      ['dana', '🎉', 27],
      ['theo', '🎉', 28],
      ['theo', '👍', 62],
    ],
  },
  {
    title: 'Launch plan for spring',
    by: 'sam',
    kind: 'importVideo',
    space: 'product',
    folder: 'Launch',
    aspect: 'landscape',
    colors: ['#B8382F', '#E8872B', '#FFF1B8'],
    dailyViews: [2, 5, 3, 1, 2, 0, 1, 3, 2],
    slides: [
      {
        heading: 'Spring launch',
        caption: 'A wider audience each week',
        bars: { Staff: 0.18, Beta: 0.4, Half: 0.65, Everyone: 1 },
        said: [
          'The spring launch happens in four steps, one step each week.',
          'Our own staff get the release first, and then the customers in the beta group.',
          'If the error rate stays low, half of all customers get it in the third week.',
          'The launch ends with an email to everyone and a post on the blog.',
        ],
      },
    ],
    comments: [{ by: 'theo', atSeconds: 11, body: 'What error rate makes us stop?' }],
    reactions: [['dana', '👍', 4]],
  },
  {
    title: 'Why the build got faster',
    by: 'theo',
    kind: 'screen',
    space: 'engineering',
    aspect: 'landscape',
    colors: ['#0B4A44', '#1F9466', '#D9F99D'],
    dailyViews: [2, 1, 1, 0],
    slides: [
      {
        heading: 'Faster builds',
        caption: 'From twenty minutes to six',
        bars: { Before: 1, Cached: 0.55, Parallel: 0.3 },
        said: [
          'Last month a build took twenty minutes, and today it takes six.',
          'Most of that time went into downloading the same packages again and again.',
          'The build now keeps those packages, and it runs the tests on four machines.',
          'If your build still feels slow, send me the link and I will take a look.',
        ],
      },
    ],
    comments: [
      {
        by: 'sam',
        atSeconds: 3,
        body: 'That is a huge difference. Thank you!',
        replies: [{ by: 'theo', body: 'Five minutes is within reach.' }],
      },
    ],
    reactions: [['sam', '😮', 3]],
  },
  {
    title: 'Notes from customer calls',
    by: 'sam',
    kind: 'screen',
    space: null,
    aspect: 'portrait',
    colors: ['#1E2740', '#46568A', '#FFB4A2'],
    dailyViews: [0, 1, 0],
    slides: [
      {
        heading: 'What we heard',
        caption: 'Requests from twelve calls',
        bars: { Export: 0.35, Offline: 0.6, Search: 1 },
        said: [
          'These are my notes from twelve customer calls this week.',
          'Almost every customer asked for a better search.',
          'Several also want to work on the train, without a connection.',
        ],
      },
    ],
    comments: [],
    reactions: [],
  },
];

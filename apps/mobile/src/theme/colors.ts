/** Each key is also a twrnc colour: `text-ink`, `bg-blueTint`, `border-line`. */
export const colors = {
  ink: '#17191C',
  secondary: '#59616D',
  muted: '#666E7A',
  white: '#FFFFFF',
  transparent: 'transparent',

  blue: '#146CC0',
  blueTint: '#E4F5FF',
  purple: '#695F9E',
  purpleTint: '#EEEAFB',
  green: '#15793A',
  greenTint: '#E8F7ED',
  amber: '#916318',
  amberTint: '#FFF6D8',
  red: '#C43636',
  redTint: '#FFF0F0',

  page: '#F7FBFF',
  card: 'rgba(255, 255, 255, 0.58)',
  fill: '#EEF5FC',
  line: '#DDE8F4',
  fieldLine: '#7F91A6',
  track: '#DCE9F5',
  scrim: 'rgba(23, 25, 28, 0.22)',

  // The stage is the near-black ground that video stands on.
  stage: '#0C0E12',
  stageRaised: '#1E222A',
  stageLine: '#39404C',
  stageText: '#B7C0CC',
  stageScrim: 'rgba(12, 14, 18, 0.64)',
  stageTrack: 'rgba(255, 255, 255, 0.28)',
  stageBlue: '#6DB8FF',
  stageAmber: '#FFD166',
  stageRed: '#FF6B6B',
} as const;

export type ColorName = keyof typeof colors;

/** A colour that has a tint to stand on. */
export type Tone = 'blue' | 'purple' | 'green' | 'amber' | 'red';

export const pageGradient = [
  { offset: 0, color: '#FFFCF7', opacity: 1 },
  { offset: 0.38, color: '#F7FCFF', opacity: 1 },
  { offset: 0.68, color: '#EFF8FF', opacity: 1 },
  { offset: 1, color: '#FFF8DC', opacity: 0.62 },
] as const;

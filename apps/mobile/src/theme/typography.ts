export const typography = {
  pageTitle: { fontSize: 26, lineHeight: 33, fontWeight: '600' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof typography;

/** How far large text may grow in a control that cannot wrap, such as a tab. */
export const COMPACT_FONT_SCALE = 1.3;

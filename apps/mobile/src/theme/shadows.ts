export const shadows = {
  card: { boxShadow: '0 18px 52px rgba(70, 96, 138, 0.12)' },
  gridCard: { boxShadow: '0 12px 34px rgba(70, 96, 138, 0.08)' },
  raised: { boxShadow: '0 4px 14px rgba(70, 96, 138, 0.14)' },
  floating: { boxShadow: '0 12px 32px rgba(70, 96, 138, 0.22)' },
} as const;

/** Titles and names that strain a layout. */
export const HARD_TEXT = {
  longTitle:
    'Quarterly planning walkthrough for the payments, onboarding and internationalization workstreams, part two of three',
  longName: 'Internationalization and Accessibility Working Group, Europe',
  cjk: '新しいオンボーディング画面のレビューと次のステップ',
  rightToLeft: 'مراجعة تصميم شاشة الدفع الجديدة',
};

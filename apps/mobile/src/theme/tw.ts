import { create } from 'twrnc';
import { colors } from './colors';

export const tw = create({
  theme: {
    colors,
    extend: {
      borderRadius: {
        chip: '12px',
        control: '14px',
        track: '16px',
        card: '18px',
        bar: '22px',
        sheet: '24px',
      },
      maxWidth: { dialog: '420px', page: '680px' },
    },
  },
});

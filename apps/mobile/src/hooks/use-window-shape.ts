import { useWindowDimensions } from 'react-native';

interface WindowShape {
  /** Two panes fit side by side: a phone on its side, an open foldable or a tablet. */
  isWide: boolean;
  /** Height is scarce, as on a phone on its side. */
  isShort: boolean;
  /** The smallest phones, held upright. */
  isNarrow: boolean;
}

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  const isShort = height < 480 && width > height;
  return { isWide: width >= 720 || isShort, isShort, isNarrow: width < 360 };
}

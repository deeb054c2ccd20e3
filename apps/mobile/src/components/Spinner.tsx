import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { tw } from '../theme/tw';

interface SpinnerProps {
  /** What a screen reader says, if not "Loading". */
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
}

/** The view around it is for screen readers: on a phone, `ActivityIndicator` drops `aria-label`. */
export function Spinner({ label, color = 'blue', size, style }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={label ?? t('common.loading')} style={[tw`justify-center`, style]}>
      <ActivityIndicator color={colors[color]} size={size} />
    </View>
  );
}

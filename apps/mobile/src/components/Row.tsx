import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { tw } from '../theme/tw';
import { Icon, IconTile } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Drawn where the icon would be. */
  leading?: ReactNode;
}

const ROW = tw`min-h-16 flex-row items-center gap-3 py-2.5`;

function RowContent({ title, subtitle, icon, tone, leading }: RowContentProps): ReactNode {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="row" color={tone === 'red' ? 'red' : 'ink'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?(): void;
  disabled?: boolean;
  /** Drawn where the chevron would be. Put a button here only on a row without `onPress`. */
  trailing?: ReactNode;
}

export function Row({ onPress, disabled, trailing, ...content }: RowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={ROW}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable style={ROW} disabled={disabled} onPress={() => onPress()}>
      <RowContent {...content} />
      {trailing ?? <Icon icon={ChevronRight} color="muted" size={18} />}
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  chosen: boolean;
  /** This choice is being saved. */
  busy?: boolean;
  onPress(): void;
  disabled?: boolean;
}

export function ChoiceRow(props: ChoiceRowProps): ReactNode {
  const { chosen, busy, onPress, disabled, ...content } = props;
  return (
    <Touchable role="radio" aria-checked={chosen} style={ROW} disabled={disabled} onPress={onPress}>
      <RowContent {...content} />
      {busy ? <Spinner /> : chosen && <Icon icon={Check} color="blue" />}
    </Touchable>
  );
}

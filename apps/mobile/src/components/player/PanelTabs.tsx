import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useWindowShape } from '../../hooks/use-window-shape';
import { tw } from '../../theme/tw';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type PanelTab = 'details' | 'comments' | 'summary' | 'chapters' | 'transcript';

interface PanelTabsProps {
  tabs: PanelTab[];
  active: PanelTab;
  /** Stands in place of tabs that are hidden. */
  note?: string;
  onChange(tab: PanelTab): void;
}

/** Up to five tabs, more than `Segments` fits on a phone. They scroll where they don't fit. */
export function PanelTabs({ tabs, active, note, onChange }: PanelTabsProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowShape();
  return (
    <View style={tw`border-b border-line`}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw`grow px-1.5`}
      >
        {tabs.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === active}
            onPress={() => onChange(tab)}
            style={tw`grow items-center justify-end px-1`}
          >
            <View style={tw`gap-2.5 pt-3.5`}>
              <Text
                variant={isNarrow ? 'small' : 'label'}
                color={tab === active ? 'blue' : 'secondary'}
              >
                {t(`player.tabs.${tab}`)}
              </Text>
              <View style={[tw`h-0.75 rounded-t-full`, tab === active && tw`bg-blue`]} />
            </View>
          </Touchable>
        ))}
        {note !== undefined && (
          <Text variant="caption" color="muted" style={tw`grow px-1 py-3.5 text-center`}>
            {note}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

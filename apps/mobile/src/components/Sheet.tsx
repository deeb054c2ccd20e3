import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../theme/tw';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_WIDTH = 560;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A list of choices that rises from the bottom. It shows while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Overlay onClose={onClose}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={tw`absolute inset-0`}
      />
      <BottomSheet
        enablePanDownToClose
        // By default the sheet is one element to a screen reader, which hides its rows.
        accessible={false}
        topInset={top + 24}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(left, right, (width - MAX_WIDTH) / 2) }}
        backgroundStyle={tw`rounded-b-none rounded-t-sheet bg-page`}
        handleIndicatorStyle={tw`w-9 bg-fieldLine`}
      >
        <BottomSheetScrollView
          contentContainerStyle={{ ...tw`gap-4 px-5`, paddingBottom: bottom + 20 }}
        >
          <Text role="heading" variant="header">
            {title}
          </Text>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

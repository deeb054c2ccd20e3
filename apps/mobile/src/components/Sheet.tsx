import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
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
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        enablePanDownToClose
        // By default the sheet is one element to a screen reader, which hides its rows.
        accessible={false}
        topInset={top + 24}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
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

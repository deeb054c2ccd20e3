import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { shadows } from '../../theme/shadows';
import { tw } from '../../theme/tw';

/** The + button and its two choices. */
export function AddButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottom = useBottomTabBarHeight() + 12;
  const [isOpen, setIsOpen] = useState(false);

  function go(route: 'Recorder' | 'Import'): void {
    setIsOpen(false);
    navigation.navigate(route);
  }

  return (
    <View style={[tw`absolute right-5 rounded-full`, shadows.floating, { bottom }]}>
      <IconButton
        icon={Plus}
        size={56}
        color="white"
        ground="blue"
        label={t('library.add.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('library.add.open')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <Row
              icon={Video}
              title={t('library.add.record')}
              subtitle={t('library.add.recordHint')}
              onPress={() => go('Recorder')}
            />
            <Row
              icon={ImagePlus}
              tone="purple"
              title={t('library.add.import')}
              subtitle={t('library.add.importHint')}
              onPress={() => go('Import')}
            />
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PendingInvitations } from '../../components/PendingInvitations';
import { tw } from '../../theme/tw';

interface EmptyLibraryProps {
  spaceId: string | null;
  folderId: string | null;
  onLeaveFolder(): void;
}

export function EmptyLibrary({ spaceId, folderId, onLeaveFolder }: EmptyLibraryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (folderId) {
    return (
      <EmptyState
        icon={FolderOpen}
        title={t('library.empty.folderTitle')}
        text={t('library.empty.folderText')}
      >
        <Button look="secondary" label={t('library.empty.showAll')} onPress={onLeaveFolder} />
      </EmptyState>
    );
  }
  return (
    <View style={tw`w-full max-w-page gap-3 self-center`}>
      {/* Someone who signed up by invitation starts here. */}
      <PendingInvitations />
      <EmptyState
        icon={Video}
        title={t('library.empty.title')}
        text={t(spaceId ? 'library.empty.space' : 'library.empty.mine')}
      >
        <Button label={t('library.add.record')} onPress={() => navigation.navigate('Recorder')} />
      </EmptyState>
    </View>
  );
}

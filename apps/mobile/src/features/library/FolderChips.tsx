import { useNavigation } from '@react-navigation/native';
import type { Folder } from '@showfinch/contracts';
import FolderCog from 'lucide-react-native/icons/folder-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { tw } from '../../theme/tw';

interface FolderChipsProps {
  folders: readonly Folder[];
  folderId: string | null;
  onChange(folderId: string | null): void;
}

export function FolderChips({ folders, folderId, onChange }: FolderChipsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choices = [{ id: null, name: t('library.allFolders') }, ...folders];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-5 pb-2`}
    >
      {choices.map(({ id, name }) => (
        <Chip key={id} label={name} active={id === folderId} onPress={() => onChange(id)} />
      ))}
      <Chip
        icon={FolderCog}
        label={t('library.folders')}
        onPress={() => navigation.navigate('Folders')}
      />
    </ScrollView>
  );
}

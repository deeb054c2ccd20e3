import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { ScrollScreen } from '../../components/Screen';
import { useFolders } from '../../hooks/use-folders';
import { useLibraryContext } from '../../hooks/use-session';
import { useSpaceName } from '../../hooks/use-teams';
import { FolderRow } from './FolderRow';
import { NewFolderButton } from './NewFolderButton';

export function FoldersScreen(): ReactNode {
  const { t } = useTranslation();
  const context = useLibraryContext();
  const space = useSpaceName(context.spaceId);
  const folders = useFolders(context);
  const rows = folders.data?.map((folder) => <FolderRow key={folder.id} folder={folder} />);
  return (
    <ScrollScreen header={<BackHeader title={t('folders.title')} />}>
      {!rows && <LoadState of={folders} />}
      {rows?.length === 0 && (
        <EmptyState
          icon={FolderOpen}
          title={t('folders.emptyTitle')}
          text={t('folders.emptyText', { space })}
        />
      )}
      {rows && rows.length > 0 && <RowGroup title={space}>{rows}</RowGroup>}
      {rows && <NewFolderButton context={context} />}
    </ScrollScreen>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useFolders } from '../../hooks/use-folders';
import { useLibraryContext } from '../../hooks/use-session';
import { AddButton } from './AddButton';
import { FolderChips } from './FolderChips';
import { LibraryHeader } from './LibraryHeader';
import { RecordingGrid } from './RecordingGrid';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useFollowTeams } from './use-follow-teams';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const context = useLibraryContext();
  const folders = useFolders(context).data ?? [];
  const [chosenFolderId, setChosenFolderId] = useState<string | null>(null);
  const [query, setQuery] = useState<string | null>(null);
  useFollowTeams();

  // A folder that was deleted, or that is another space's, is no longer chosen.
  const folderId = folders.some(({ id }) => id === chosenFolderId) ? chosenFolderId : null;

  return (
    <Screen
      wide
      header={<LibraryHeader onSearch={() => setQuery('')} />}
      offlineText={t('library.offline')}
    >
      {query === null ? (
        <FolderChips folders={folders} folderId={folderId} onChange={setChosenFolderId} />
      ) : (
        <SearchField query={query} onChange={setQuery} onClose={() => setQuery(null)} />
      )}
      {query?.trim() ? (
        <SearchResults query={query} context={context} />
      ) : (
        <RecordingGrid
          key={`${context.spaceId}/${folderId}`}
          context={context}
          folderId={folderId}
          onLeaveFolder={() => setChosenFolderId(null)}
        />
      )}
      {query === null && <AddButton />}
    </Screen>
  );
}

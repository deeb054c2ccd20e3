import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Recording } from '@showfinch/contracts';
import FolderIcon from 'lucide-react-native/icons/folder';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { BackHeader } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { ChoiceRow } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { useAction } from '../../hooks/use-action';
import { useFolders } from '../../hooks/use-folders';
import { useRecording } from '../../hooks/use-recording';
import { useSpaceName } from '../../hooks/use-teams';
import { useToast } from '../../hooks/use-toast';
import { updateRecording } from '../../services/recordings-service';
import { NewFolderButton } from './NewFolderButton';

export function MoveToFolderScreen(props: StaticScreenProps<{ recordingId: string }>): ReactNode {
  const { t } = useTranslation();
  const recording = useRecording(props.route.params.recordingId);
  return (
    <ScrollScreen header={<BackHeader title={t('folders.moveTitle')} />}>
      {recording.data ? <FolderChoices recording={recording.data} /> : <LoadState of={recording} />}
    </ScrollScreen>
  );
}

interface Choice {
  id: string | null;
  name: string;
}

function FolderChoices({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const folders = useFolders(recording);
  const space = useSpaceName(recording.spaceId);
  const move = useAction((backend, folderId: string | null) =>
    updateRecording(backend, recording.id, { folderId }),
  );

  function moveTo({ id, name }: Choice): void {
    move.mutate(id, {
      onSuccess() {
        toast(id ? t('folders.movedTo', { name }) : t('folders.movedOut'));
        navigation.goBack();
      },
    });
  }

  if (!folders.data) return <LoadState of={folders} />;
  const choices: Choice[] = [{ id: null, name: t('folders.none') }, ...folders.data];
  return (
    <>
      <ErrorText error={move.error} />
      <RowGroup title={space}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.id ?? 'none'}
            icon={choice.id ? FolderIcon : LayoutGrid}
            title={choice.name}
            chosen={choice.id === recording.folderId}
            busy={move.isPending && move.variables === choice.id}
            disabled={move.isPending}
            onPress={() => moveTo(choice)}
          />
        ))}
      </RowGroup>
      <NewFolderButton context={recording} onCreated={moveTo} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { OpenedRecording } from '@showfinch/contracts';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/use-action';
import { useWindowShape } from '../../hooks/use-window-shape';
import { saveEdit } from '../../services/edits-service';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import { AppError } from '../../utils/app-error';
import { cutsAnything, editReducer, startEdit } from './edit-state';
import { LengthAndZoom } from './LengthAndZoom';
import { Preview } from './Preview';
import { without } from './ranges';
import { RestoreButton } from './RestoreButton';
import { Timeline } from './Timeline';
import { Tools } from './Tools';
import { TranscriptCuts } from './TranscriptCuts';
import { useView } from './use-view';

export function Editor({
  opened,
  playback,
}: {
  opened: OpenedRecording;
  playback: Playback;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  // The cuts belong to the version that was opened, even if another takes its place meanwhile.
  const [version] = useState({ recordingId: opened.recordingId, baseVersion: opened.version });
  const [state, dispatch] = useReducer(editReducer, opened.durationMs, startEdit);
  const [showsTranscript, setShowsTranscript] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const view = useView(playback, state.durationMs);
  const editing = { version, playback, state, dispatch };
  const onSaved = (): void => setIsSaved(true);

  // A master that replaced the quick copy meanwhile may be a frame shorter.
  const pastTheEnd = { startMs: opened.durationMs, endMs: Infinity };
  const save = useAction(
    (backend) => saveEdit(backend, version, without(state.segments, pastTheEnd)),
    { onSuccess: onSaved },
  );

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function problem(): unknown {
    if (state.wasRefused) return new AppError('invalidSegments');
    const isOvertaken = opened.version !== version.baseVersion && !save.isPending && !isSaved;
    return isOvertaken ? new AppError('staleVersion') : save.error;
  }

  const header = (
    <BackHeader onStage title={t('editor.title')}>
      {opened.keptRanges && <RestoreButton version={version} onSaved={onSaved} />}
      <IconButton
        icon={Undo}
        color="white"
        label={t('editor.undo')}
        disabled={state.history.length === 0}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <Button
        label={t('common.save')}
        disabled={!cutsAnything(state)}
        busy={save.isPending}
        onPress={save.mutate}
        style={tw`min-h-11`}
      />
    </BackHeader>
  );

  return (
    <Screen onStage header={header}>
      <View
        style={[tw`flex-1 gap-2`, isShort && tw`flex-row`, { paddingBottom: Math.max(bottom, 12) }]}
      >
        <Preview editing={editing} />
        <View style={[tw`justify-end gap-1.5`, (isShort || showsTranscript) && { flex: 1.6 }]}>
          <LengthAndZoom state={state} view={showsTranscript ? undefined : view} />
          {showsTranscript ? (
            <TranscriptCuts editing={editing} opened={opened} />
          ) : (
            <Timeline editing={editing} shown={view} />
          )}
          <View style={tw`min-h-2 px-4`}>
            <ErrorText onStage error={problem()} />
          </View>
          <Tools
            editing={editing}
            showsTranscript={showsTranscript}
            onToggleTranscript={() => setShowsTranscript(!showsTranscript)}
          />
        </View>
      </View>
      <LeaveGuard
        when={cutsAnything(state) && !isSaved}
        title={t('editor.discard.title')}
        text={t('editor.discard.text')}
        leaveLabel={t('editor.discard.confirm')}
      />
    </Screen>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/use-action';
import { useToast } from '../../hooks/use-toast';
import { errorMessage } from '../../i18n/error-message';
import { findSilences } from '../../services/edits-service';
import { colors } from '../../theme/colors';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { selectedPiece } from './edit-state';
import type { Editing } from './editing';
import { overlaps } from './ranges';

interface ToolsProps {
  editing: Editing;
  showsTranscript: boolean;
  onToggleTranscript(): void;
}

export function Tools({ editing, showsTranscript, onToggleTranscript }: ToolsProps): ReactNode {
  const { version, playback, state, dispatch } = editing;
  const { t } = useTranslation();
  const toast = useToast();
  const selected = selectedPiece(state);

  const removeSilences = useAction((backend) => findSilences(backend, version), {
    onSuccess(silences) {
      const ranges = silences.filter((silence) =>
        state.segments.some((kept) => overlaps(kept, silence)),
      );
      dispatch({ type: 'cut', ranges });
      toast(t('editor.silencesFound', { count: ranges.length }));
    },
    onError: (error) => toast(errorMessage(error)),
  });

  return (
    <View style={tw`w-full max-w-page flex-row gap-1.5 self-center px-3`}>
      <Tool
        name="split"
        icon={Scissors}
        onPress={() => dispatch({ type: 'split', atMs: playback.getState().positionMs })}
      />
      {selected && !selected.isKept ? (
        <Tool
          name="keep"
          icon={SquarePlus}
          onPress={() => dispatch({ type: 'keep', range: selected })}
        />
      ) : (
        <Tool
          name="delete"
          icon={Trash}
          onPress={selected && (() => dispatch({ type: 'cut', ranges: [selected] }))}
        />
      )}
      <Tool
        name="silences"
        icon={AudioLines}
        isBusy={removeSilences.isPending}
        onPress={removeSilences.mutate}
      />
      <Tool
        name="transcript"
        icon={Strikethrough}
        isActive={showsTranscript}
        onPress={onToggleTranscript}
      />
    </View>
  );
}

interface ToolProps {
  name: 'split' | 'keep' | 'delete' | 'silences' | 'transcript';
  icon: LucideIcon;
  /** Without one, the tool is disabled. */
  onPress?(): void;
  isBusy?: boolean;
  isActive?: boolean;
}

function Tool({ name, icon, onPress, isBusy = false, isActive = false }: ToolProps): ReactNode {
  const { t } = useTranslation();
  const color = isActive ? 'stage' : 'white';
  return (
    <Touchable
      aria-label={t(`editor.tools.${name}.label`)}
      aria-selected={isActive}
      aria-busy={isBusy}
      disabled={!onPress || isBusy}
      onPress={() => onPress?.()}
      style={tw`flex-1 items-center gap-1 rounded-control py-2.5 bg-${isActive ? 'stageBlue' : 'stageRaised'}`}
    >
      {isBusy ? <ActivityIndicator color={colors.white} /> : <Icon icon={icon} color={color} />}
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t(`editor.tools.${name}.text`)}
      </Text>
    </Touchable>
  );
}

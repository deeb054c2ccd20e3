import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { tw } from '../../theme/tw';
import { AnnouncedText } from '../AnnouncedText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

interface StageNoticeProps {
  /** Without one, a spinner. */
  icon?: LucideIcon;
  isFailure?: boolean;
  title: string;
  text?: string;
  onRetry?(): void;
}

/** Stands where the picture would be, and says why it is not there. */
export function StageNotice({
  icon,
  isFailure,
  title,
  text,
  onRetry,
}: StageNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      style={tw`absolute inset-0 bg-stage`}
      contentContainerStyle={tw`grow items-center justify-center gap-1.5 px-5 py-2`}
    >
      {icon ? (
        <Icon icon={icon} color={isFailure ? 'stageRed' : 'stageBlue'} size={28} />
      ) : (
        <Spinner color="stageBlue" style={tw`h-7`} />
      )}
      <AnnouncedText variant="cardTitle" color="white" style={tw`text-center`}>
        {title}
      </AnnouncedText>
      {text !== undefined && (
        <Text variant="caption" color="stageText" style={tw`max-w-80 text-center`}>
          {text}
        </Text>
      )}
      {onRetry && (
        <Button
          look="stage"
          label={t('common.retry')}
          onPress={onRetry}
          style={tw`mt-1 min-h-11 px-6`}
        />
      )}
    </ScrollView>
  );
}

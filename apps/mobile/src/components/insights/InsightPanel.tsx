import {
  formatClock,
  type InsightsContent,
  type InsightsState,
  type TranscriptLine,
} from '@showfinch/contracts';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import ListVideo from 'lucide-react-native/icons/list-video';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useCopy } from '../../hooks/use-copy';
import { tw } from '../../theme/tw';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { useContentStyle } from '../Screen';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MomentList } from './MomentList';
import { Notice } from './Notice';
import type { Playhead } from './use-current-index';

type InsightTab = 'summary' | 'chapters' | 'transcript';

interface TabProps {
  insights: InsightsContent;
  playhead: Playhead;
  onSeek(ms: number): void;
}

interface InsightPanelProps extends Omit<TabProps, 'insights'> {
  tab: InsightTab;
  state: InsightsState;
  insights: InsightsContent | null;
}

/** The content of one tab. It fills the room that it is given, and scrolls by itself. */
export function InsightPanel({ tab, state, insights, ...player }: InsightPanelProps): ReactNode {
  const { t } = useTranslation();
  if (state === 'pending') {
    return <Notice title={t('insights.pending')} text={t('insights.pendingText')} />;
  }
  if (!insights?.transcript.length) {
    const text = t('insights.nothingSaidText');
    return <Notice icon={MicOff} title={t('insights.nothingSaid')} text={text} />;
  }
  const Tab = { summary: Summary, chapters: Chapters, transcript: Transcript }[tab];
  return <Tab insights={insights} {...player} />;
}

function Summary({ insights: { summary } }: TabProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  if (summary === null) {
    const text = t('insights.noSummaryText');
    return <Notice icon={FileText} title={t('insights.noSummary')} text={text} />;
  }
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <Card>
        <Text selectable>{summary}</Text>
        <Text variant="caption" color="secondary">
          {t('insights.summaryNote')}
        </Text>
      </Card>
    </ScrollView>
  );
}

function Chapters({ insights: { chapters }, ...player }: TabProps): ReactNode {
  const { t } = useTranslation();
  if (chapters.length === 0) {
    const text = t('insights.noChaptersText');
    return <Notice icon={ListVideo} title={t('insights.noChapters')} text={text} />;
  }
  const moments = chapters.map(({ startMs, title }) => ({ startMs, text: title }));
  return <MomentList moments={moments} variant="row" {...player} />;
}

function Transcript({ insights: { transcript }, ...player }: TabProps): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <>
      <Touchable
        onPress={() => copy(asPlainText(transcript), t('insights.copied'))}
        style={tw`-mt-2 flex-row items-center justify-end gap-1.5 border-b border-line px-8`}
      >
        <Icon icon={Copy} color="blue" size={16} />
        <Text variant="label" color="blue">
          {t('insights.copy')}
        </Text>
      </Touchable>
      <MomentList moments={transcript} variant="body" {...player} />
    </>
  );
}

function asPlainText(transcript: readonly TranscriptLine[]): string {
  return transcript.map(({ startMs, text }) => `${formatClock(startMs)} ${text}`).join('\n');
}

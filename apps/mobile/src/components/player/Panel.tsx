import type { OpenedRecording } from '@showfinch/contracts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsKeyboardShown } from '../../hooks/use-is-keyboard-shown';
import { useIsOnline } from '../../hooks/use-is-online';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import { Banner, OfflineBanner } from '../Banner';
import { CommentsPanel } from '../comments/CommentsPanel';
import type { Discussion } from '../comments/use-discussion';
import { InsightPanel } from '../insights/InsightPanel';
import { useContentStyle } from '../Screen';
import { PanelTabs, type PanelTab } from './PanelTabs';

const INSIGHT_TABS = ['summary', 'chapters', 'transcript'] as const;

export interface PanelProps {
  opened: OpenedRecording | undefined;
  playback: Playback;
  discussion: Discussion;
  firstTab: PanelTab;
  onDraftChange(hasDraft: boolean): void;
  /** Gives the cards of the Details tab. */
  renderDetails(showComments: () => void): ReactNode;
}

export function Panel({ firstTab, renderDetails, ...props }: PanelProps): ReactNode {
  const { opened, playback } = props;
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(firstTab);
  const contentStyle = useContentStyle();
  const isKeyboardShown = useIsKeyboardShown();
  const tabs: PanelTab[] = ['details', ...tabsOf(opened)];
  const active = tabs.includes(chosen) ? chosen : 'details';
  const insightTab = INSIGHT_TABS.find((tab) => tab === active);
  const lacksTranscript = opened?.status === 'ready' && opened.insightsState === 'failed';
  const note = lacksTranscript ? t('player.transcriptUnavailable') : undefined;

  return (
    <>
      {!isKeyboardShown && (
        <PanelTabs tabs={tabs} active={active} note={note} onChange={setChosen} />
      )}
      {!isKeyboardShown && <Notices opened={opened} />}
      {/* These two stay mounted, so that a download or a draft outlasts a look at another tab. */}
      <View style={active === 'details' ? tw`flex-1` : tw`hidden`}>
        <ScrollView contentContainerStyle={[contentStyle, tw`gap-3 pt-4`]}>
          {renderDetails(() => setChosen('comments'))}
        </ScrollView>
      </View>
      <View style={active === 'comments' ? tw`flex-1` : tw`hidden`}>
        {opened && tabs.includes('comments') && <CommentsPanel {...props} opened={opened} />}
      </View>
      {opened && insightTab && (
        <View style={tw`flex-1 pt-2`}>
          <InsightPanel
            tab={insightTab}
            state={opened.insightsState}
            insights={opened.insights}
            playhead={playback}
            onSeek={playback.seek}
          />
        </View>
      )}
    </>
  );
}

function tabsOf(opened: OpenedRecording | undefined): PanelTab[] {
  if (!opened) return [];
  const { role, kind, status, insightsState } = opened;
  const hasInsights = status === 'ready' && kind !== 'importPhoto' && insightsState !== 'failed';
  const insightTabs = hasInsights ? INSIGHT_TABS : [];
  return role === 'guest' ? [...insightTabs] : ['comments', ...insightTabs];
}

function Notices({ opened }: Pick<PanelProps, 'opened'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={!useIsOnline() && tw`-mb-3 pt-3`}>
        <OfflineBanner />
      </View>
      {opened?.partial && (
        <View style={tw`px-5 pt-3`}>
          <Banner icon={TriangleAlert} tone="amber" text={t('player.partial')} />
        </View>
      )}
    </>
  );
}

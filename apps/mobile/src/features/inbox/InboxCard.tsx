import type { InboxItem } from '@showfinch/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { InvitationAnswers } from '../../components/InvitationAnswers';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAge } from '../../hooks/use-age';
import type { Tone } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { tw } from '../../theme/tw';
import { describeItem } from './describe-item';

const TILES: Record<InboxItem['kind'], { icon: LucideIcon; tone: Tone }> = {
  video: { icon: Video, tone: 'blue' },
  comment: { icon: MessageCircle, tone: 'purple' },
  reply: { icon: Reply, tone: 'purple' },
  reaction: { icon: Heart, tone: 'amber' },
  invitation: { icon: UserPlus, tone: 'green' },
};

interface InboxCardProps {
  item: InboxItem;
  onOpen(itemId: string): void;
}

export function InboxCard({ item, onOpen }: InboxCardProps): ReactNode {
  const look = [tw`p-3.5`, shadows.gridCard, !item.read && tw`bg-white`];
  if (item.kind === 'invitation') {
    return (
      <Card style={look}>
        <Summary item={item} />
        <InvitationAnswers invitationId={item.invitationId} orgName={item.orgName} />
      </Card>
    );
  }
  return (
    <Touchable onPress={() => onOpen(item.id)}>
      <Card style={look}>
        <Summary item={item} />
      </Card>
    </Touchable>
  );
}

function Summary({ item }: { item: InboxItem }): ReactNode {
  const { t } = useTranslation();
  const { headline, subject, quote } = describeItem(item);
  const age = useAge(item.createdAt);
  return (
    <View style={tw`flex-row gap-3`}>
      <IconTile {...TILES[item.kind]} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row gap-2`}>
          <Text variant="row" numberOfLines={3} style={tw`flex-1`}>
            {headline}
          </Text>
          {!item.read && (
            <View aria-label={t('inbox.unread')} style={tw`mt-1.5 size-2.5 rounded-full bg-blue`} />
          )}
        </View>
        {quote !== null && <Text numberOfLines={3}>{quote}</Text>}
        <View style={tw`flex-row justify-between gap-3`}>
          <Text variant="caption" color="secondary" numberOfLines={1} style={tw`shrink`}>
            {subject}
          </Text>
          <Text variant="caption" color="muted" style={tw`shrink-0`}>
            {age}
          </Text>
        </View>
      </View>
    </View>
  );
}

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LoadState } from '../../components/LoadState';
import { Screen, useContentStyle } from '../../components/Screen';
import { useAction } from '../../hooks/use-action';
import { useLivePages } from '../../hooks/use-live-pages';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import { errorMessage } from '../../i18n/error-message';
import { liveInbox, markAllRead } from '../../services/inbox-service';
import { tw } from '../../theme/tw';
import { InboxCard } from './InboxCard';
import { useOpenItem } from './use-open-item';
import { useUnreadCount } from './use-unread-count';

export function InboxScreen(): ReactNode {
  const { id: uid } = useUser();
  const { notifications } = useRuntime().ports;
  const contentStyle = useContentStyle();
  const openItem = useOpenItem();
  const inbox = useLivePages({
    key: ['inbox', uid],
    live: (backend, count) => liveInbox(backend, uid, count),
    // A saved copy would still quote a team after the user is removed from it.
    keepOffline: false,
  });
  const list = useRef<FlatList>(null);
  useScrollToTop(list);

  // Asked here, where the screen behind the system's question shows what it is for.
  useEffect(() => void notifications.askPermission(), [notifications]);

  return (
    <Screen header={<InboxHeader />}>
      <FlatList
        ref={list}
        data={inbox.data}
        renderItem={({ item }) => <InboxCard item={item} onOpen={openItem} />}
        onEndReached={inbox.loadMore}
        ListEmptyComponent={inbox.data ? <NothingNew /> : <LoadState of={inbox} />}
        contentContainerStyle={[tw`gap-3`, contentStyle]}
      />
    </Screen>
  );
}

function InboxHeader(): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useUser();
  const toast = useToast();
  const unreadCount = useUnreadCount();
  const markAll = useAction((backend) => markAllRead(backend, uid), {
    onError: (error) => toast(errorMessage(error)),
  });
  return (
    <PageHeader title={t('inbox.title')}>
      {unreadCount > 0 && (
        <IconButton
          icon={CheckCheck}
          label={t('inbox.markAllRead')}
          color="blue"
          ground="blueTint"
          onPress={markAll.mutate}
        />
      )}
    </PageHeader>
  );
}

function NothingNew(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={Inbox} title={t('inbox.emptyTitle')} text={t('inbox.emptyText')}>
      <Button
        label={t('inbox.emptyAction')}
        look="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
      />
    </EmptyState>
  );
}

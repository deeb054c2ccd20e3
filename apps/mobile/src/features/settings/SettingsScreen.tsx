import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/Header';
import { PendingInvitations } from '../../components/PendingInvitations';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/use-runtime';
import { tw } from '../../theme/tw';
import { AccountActions } from './AccountActions';
import { OrganizationList } from './OrganizationList';
import { Profile } from './Profile';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().ports.deviceInfo;
  return (
    <ScrollScreen header={<PageHeader title={t('common.tabs.Settings')} />}>
      <Profile />
      <PendingInvitations />
      <OrganizationList />
      <AccountActions />
      <Text variant="caption" color="muted" style={tw`text-center`}>
        {t('settings.version', { version: appVersion })}
      </Text>
    </ScrollScreen>
  );
}

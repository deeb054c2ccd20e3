import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../hooks/use-is-online';
import { errorMessage } from '../i18n/error-message';
import { colors } from '../theme/colors';
import { tw } from '../theme/tw';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadStateProps {
  /** A result of `useLive` or `useQuery`. */
  of: { error: unknown; refetch(): unknown };
}

/** What stands in for data that has not come: loading, offline, or the error with Retry. */
export function LoadState({ of: { error, refetch } }: LoadStateProps): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    const title = t('common.offlineTitle');
    return <EmptyState icon={CloudOff} tone="amber" title={title} text={t('common.offlineText')} />;
  }
  if (error) {
    const title = t('common.loadFailed');
    return (
      <EmptyState icon={TriangleAlert} tone="red" title={title} text={errorMessage(error)}>
        <Button label={t('common.retry')} onPress={refetch} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.blue}
      style={tw`py-16`}
    />
  );
}

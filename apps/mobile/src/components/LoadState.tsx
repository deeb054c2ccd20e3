import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/use-is-online';
import { errorMessage } from '../i18n/error-message';
import { tw } from '../theme/tw';
import { AppError } from '../utils/app-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface LoadStateProps {
  /** A result of `useLive` or `useQuery`. Null data is a document that does not exist. */
  of: { data?: unknown; error: unknown; refetch(): unknown };
}

/** What stands in for data that has not come: loading, offline, or the error with Retry. */
export function LoadState({ of }: LoadStateProps): ReactNode {
  const { t } = useTranslation();
  const error = of.data === null ? new AppError('notFound') : of.error;
  if (!useIsOnline()) {
    const title = t('common.offlineTitle');
    return <EmptyState icon={CloudOff} tone="amber" title={title} text={t('common.offlineText')} />;
  }
  if (error) {
    const title = t('common.loadFailed');
    return (
      <EmptyState icon={TriangleAlert} tone="red" title={title} text={errorMessage(error)}>
        {of.data !== null && <Button label={t('common.retry')} onPress={of.refetch} />}
      </EmptyState>
    );
  }
  return <Spinner size="large" style={tw`py-16`} />;
}

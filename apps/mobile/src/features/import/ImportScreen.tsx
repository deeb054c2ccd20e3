import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useLibraryContext } from '../../hooks/use-session';
import { useSpaceName } from '../../hooks/use-teams';
import { LIMITS } from '../../i18n/error-message';
import { tw } from '../../theme/tw';
import { useImport } from './use-import';

const SOURCES = [
  { source: 'photoLibrary', icon: Images, tone: 'purple' },
  { source: 'files', icon: FolderOpen, tone: 'blue' },
] as const;

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const name = useSpaceName(useLibraryContext().spaceId);
  const {
    mutate: pickFrom,
    variables: chosen,
    isPending,
    isError,
    data: refused = [],
  } = useImport();

  return (
    <ScrollScreen
      header={<BackHeader title={t('imports.title')} />}
      offlineText={t('imports.offline')}
    >
      <RowGroup title={t('recorder.destination', { name })}>
        {SOURCES.map(({ source, ...look }) => (
          <Row
            key={source}
            {...look}
            title={t(`imports.${source}.title`)}
            subtitle={t(`imports.${source}.text`)}
            disabled={isPending}
            trailing={isPending && chosen === source ? <Spinner /> : undefined}
            onPress={() => pickFrom(source)}
          />
        ))}
      </RowGroup>
      {isError && <Banner icon={FileX} tone="red" text={t('imports.pickerFailed')} />}
      {refused.length > 0 && (
        <RowGroup title={t('imports.refused')}>
          {refused.map(({ name, reason }, index) => (
            <Row
              key={index}
              icon={FileX}
              tone="red"
              title={name}
              subtitle={t(
                reason === 'unreadable' ? 'imports.unreadable' : `errors.${reason}`,
                LIMITS,
              )}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="caption" color="secondary" style={tw`px-1`}>
        {t('imports.hint', LIMITS)}
      </Text>
    </ScrollScreen>
  );
}

import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContextHeader } from '../../components/ContextHeader';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLibraryContext } from '../../hooks/use-session';
import { useTeams } from '../../hooks/use-teams';
import { tw } from '../../theme/tw';
import { SwitcherSheet } from './SwitcherSheet';

export function LibraryHeader({ onSearch }: { onSearch(): void }): ReactNode {
  const { t } = useTranslation();
  const { orgId } = useLibraryContext();
  const team = useTeams().data?.find(({ id }) => id === orgId);
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <>
      <ContextHeader title={t('library.title')} onNoSpace={() => setIsSwitching(true)}>
        <Touchable
          aria-label={t('library.switcher.open')}
          onPress={() => setIsSwitching(true)}
          style={tw`max-w-48 shrink flex-row items-center gap-1 rounded-full bg-blueTint px-3.5`}
        >
          <Text variant="label" color="blue" numberOfLines={1} style={tw`shrink`}>
            {team?.name ?? t('library.switcher.spaces')}
          </Text>
          <Icon icon={ChevronsUpDown} color="blue" size={16} />
        </Touchable>
        <IconButton
          icon={Search}
          color="blue"
          ground="blueTint"
          label={t('library.search')}
          onPress={onSearch}
        />
      </ContextHeader>
      {isSwitching && <SwitcherSheet onClose={() => setIsSwitching(false)} />}
    </>
  );
}

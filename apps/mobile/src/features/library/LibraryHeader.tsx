import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../hooks/use-session';
import { useSpaceName, useTeams } from '../../hooks/use-teams';
import { useWindowShape } from '../../hooks/use-window-shape';
import { tw } from '../../theme/tw';
import { SwitcherSheet } from './SwitcherSheet';

export function LibraryHeader({ onSearch }: { onSearch(): void }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useWindowShape();
  const { place, setPlace } = useSession(({ place, setPlace }) => ({ place, setPlace }));
  const team = useTeams().data?.find(({ id }) => id === place.orgId);
  const spaceName = useSpaceName(place.spaceId);
  const [isSwitching, setIsSwitching] = useState(false);

  function show(side: 'mine' | 'space'): void {
    if (side === 'space' && !place.spaceId) setIsSwitching(true);
    else setPlace({ showsMyCaps: side === 'mine' });
  }

  const contextSwitch = (
    <Segments
      options={[
        { value: 'mine', label: t('common.myCaps') },
        { value: 'space', label: place.spaceId ? spaceName : t('library.noSpace') },
      ]}
      value={place.showsMyCaps ? 'mine' : 'space'}
      onChange={show}
      style={isWide ? tw`w-72 shrink` : tw`mx-5 mb-3`}
    />
  );

  return (
    <>
      <PageHeader title={t('library.title')}>
        {isWide && contextSwitch}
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
      </PageHeader>
      {!isWide && contextSwitch}
      {isSwitching && <SwitcherSheet onClose={() => setIsSwitching(false)} />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { LoadState } from '../../components/LoadState';
import { ChoiceRow, Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useLibraryContext, useSession } from '../../hooks/use-session';
import { useTeams } from '../../hooks/use-teams';

export function SwitcherSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teams = useTeams();
  const shown = useLibraryContext();
  const setPlace = useSession((session) => session.setPlace);

  const closeAnd = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet title={t('library.switcher.title')} onClose={onClose}>
      <RowGroup>
        <ChoiceRow
          icon={UserRound}
          title={t('common.myCaps')}
          subtitle={t('library.switcher.myCapsHint')}
          chosen={shown.spaceId === null}
          onPress={closeAnd(() => setPlace({ showsMyCaps: true }))}
        />
      </RowGroup>
      {!teams.data && <LoadState of={teams} />}
      {teams.data?.map(({ id: orgId, name, spaces }) => (
        <RowGroup key={orgId} title={name}>
          {spaces.map((space) => (
            <ChoiceRow
              key={space.id}
              icon={Hash}
              title={space.name}
              chosen={shown.spaceId === space.id}
              onPress={closeAnd(() => setPlace({ orgId, spaceId: space.id, showsMyCaps: false }))}
            />
          ))}
          <Row
            icon={UsersRound}
            tone="purple"
            title={t('library.switcher.manage')}
            onPress={closeAnd(() => navigation.navigate('Organization', { orgId }))}
          />
        </RowGroup>
      ))}
      {teams.data?.length === 0 && (
        <RowGroup>
          <Row
            icon={Plus}
            tone="purple"
            title={t('library.switcher.join')}
            subtitle={t('library.switcher.joinHint')}
            onPress={closeAnd(() => navigation.navigate('Tabs', { screen: 'Settings' }))}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

import { nameSchema, type Space } from '@showfinch/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { TextDialog } from '../../components/TextDialog';
import { createSpace, deleteSpace, renameSpace } from '../../services/organization-service';
import type { Team } from '../../services/teams-service';
import { tw } from '../../theme/tw';
import { SendBackDialog } from './SendBackDialog';

type Asking = { to: 'create' } | { to: 'rename' | 'delete'; space: Space };

export function SpaceList({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<Asking | null>(null);
  const close = (): void => setAsking(null);
  const isOwner = team.role === 'owner';
  if (!isOwner && team.spaces.length === 0) return null;

  const buttonsFor = (space: Space): ReactNode => (
    <View style={tw`flex-row`}>
      <IconButton
        icon={Pencil}
        label={t('team.renameSpace.action', { name: space.name })}
        color="secondary"
        onPress={() => setAsking({ to: 'rename', space })}
      />
      <IconButton
        icon={Trash}
        label={t('team.deleteSpace.action', { name: space.name })}
        color="secondary"
        onPress={() => setAsking({ to: 'delete', space })}
      />
    </View>
  );

  return (
    <>
      <RowGroup title={t('team.spaces')}>
        {team.spaces.map((space) => (
          <Row
            key={space.id}
            icon={Users}
            tone="purple"
            title={space.name}
            trailing={isOwner && buttonsFor(space)}
          />
        ))}
        {isOwner && (
          <Row icon={Plus} title={t('team.newSpace')} onPress={() => setAsking({ to: 'create' })} />
        )}
      </RowGroup>
      {asking?.to === 'create' && (
        <TextDialog
          icon={Users}
          title={t('team.newSpace')}
          text={t('team.newSpaceText', { name: team.name })}
          label={t('team.spaceNameLabel')}
          schema={nameSchema}
          onSave={(backend, name) => createSpace(backend, team.id, name)}
          onClose={close}
        />
      )}
      {asking?.to === 'rename' && (
        <TextDialog
          icon={Pencil}
          title={t('team.renameSpace.title')}
          label={t('team.spaceNameLabel')}
          schema={nameSchema}
          initialValue={asking.space.name}
          onSave={(backend, name) => renameSpace(backend, asking.space.id, name)}
          onClose={close}
        />
      )}
      {asking?.to === 'delete' && (
        <SendBackDialog
          action="deleteSpace"
          icon={Trash}
          name={asking.space.name}
          scope={{ orgId: team.id, spaceId: asking.space.id }}
          onConfirm={(backend) => deleteSpace(backend, asking.space.id)}
          onClose={close}
        />
      )}
    </>
  );
}

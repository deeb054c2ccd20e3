import { nameSchema, type Membership } from '@showfinch/contracts';
import Crown from 'lucide-react-native/icons/crown';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { TextDialog } from '../../components/TextDialog';
import { deleteOrganization, renameOrganization } from '../../services/organization-service';
import type { Team } from '../../services/teams-service';
import { SendBackDialog } from './SendBackDialog';
import { TransferDialog } from './TransferDialog';

export function OwnerActions({ team, members }: { team: Team; members: Membership[] }): ReactNode {
  const { t } = useTranslation();
  const [askingTo, setAskingTo] = useState<'rename' | 'transfer' | 'delete' | null>(null);
  const close = (): void => setAskingTo(null);
  const others = members.filter(({ role }) => role !== 'owner');
  return (
    <>
      <RowGroup title={t('team.title')}>
        <Row icon={Pencil} title={t('team.rename')} onPress={() => setAskingTo('rename')} />
        {others.length > 0 && (
          <Row
            icon={Crown}
            title={t('team.transfer.title')}
            onPress={() => setAskingTo('transfer')}
          />
        )}
        <Row
          icon={Trash}
          tone="red"
          title={t('team.deleteOrganization.action')}
          onPress={() => setAskingTo('delete')}
        />
      </RowGroup>
      {askingTo === 'rename' && (
        <TextDialog
          icon={Pencil}
          title={t('team.rename')}
          label={t('team.nameLabel')}
          schema={nameSchema}
          initialValue={team.name}
          onSave={(backend, name) => renameOrganization(backend, team.id, name)}
          onClose={close}
        />
      )}
      {askingTo === 'transfer' && <TransferDialog candidates={others} onClose={close} />}
      {askingTo === 'delete' && (
        <SendBackDialog
          action="deleteOrganization"
          icon={Trash}
          name={team.name}
          scope={{ orgId: team.id }}
          onConfirm={(backend) => deleteOrganization(backend, team.id)}
          onClose={close}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { nameSchema } from '@showfinch/contracts';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { LoadState } from '../../components/LoadState';
import { Row } from '../../components/Row';
import { TextDialog } from '../../components/TextDialog';
import { useTeams } from '../../hooks/use-teams';
import type { Backend } from '../../services/backend';
import { createOrganization } from '../../services/organization-service';

export function OrganizationList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teams = useTeams();
  const [isCreating, setIsCreating] = useState(false);
  if (!teams.data) return <LoadState of={teams} />;

  async function create(backend: Backend, name: string): Promise<void> {
    const { orgId } = await createOrganization(backend, name);
    navigation.navigate('Organization', { orgId });
  }

  return (
    <>
      <RowGroup title={t('settings.organizations')}>
        {teams.data.map(({ id, name, role }) => (
          <Row
            key={id}
            icon={Building}
            tone="purple"
            title={name}
            subtitle={t(`team.roles.${role}`)}
            onPress={() => navigation.navigate('Organization', { orgId: id })}
          />
        ))}
        <Row
          icon={Plus}
          title={t('settings.newOrganization')}
          onPress={() => setIsCreating(true)}
        />
      </RowGroup>
      {isCreating && (
        <TextDialog
          icon={Building}
          title={t('settings.newOrganization')}
          label={t('team.nameLabel')}
          schema={nameSchema}
          onSave={create}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

import { nameSchema } from '@showfinch/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { TextDialog } from '../../components/TextDialog';
import { useUser } from '../../hooks/use-session';
import { renameUser } from '../../services/user-service';
import { tw } from '../../theme/tw';

export function Profile(): ReactNode {
  const { t } = useTranslation();
  const { id: uid, displayName, email } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card style={tw`py-1.5`}>
        <Row
          leading={<Avatar name={displayName} size={52} />}
          title={displayName}
          subtitle={email}
          trailing={
            <IconButton
              icon={Pencil}
              label={t('settings.editName')}
              color="blue"
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </Card>
      {isEditing && (
        <TextDialog
          icon={Pencil}
          title={t('settings.editName')}
          text={t('settings.nameText')}
          label={t('settings.nameLabel')}
          schema={nameSchema}
          initialValue={displayName}
          onSave={(backend, name) => renameUser(backend, uid, name)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

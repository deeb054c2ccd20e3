import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { useRuntime } from '../../hooks/use-runtime';
import { signOut } from '../../services/session-service';

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useRuntime();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <RowGroup title={t('settings.account')}>
        <Row icon={LogOut} title={t('settings.signOut.action')} onPress={() => setIsAsking(true)} />
        <Row
          icon={Trash}
          tone="red"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isAsking && (
        <Dialog
          icon={LogOut}
          title={t('settings.signOut.title')}
          text={t('settings.signOut.text')}
          onClose={() => setIsAsking(false)}
        >
          <Button label={t('settings.signOut.confirm')} onPress={() => signOut(backend)} />
        </Dialog>
      )}
    </>
  );
}

import type { Membership } from '@showfinch/contracts';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { ChoiceRow } from '../../components/Row';
import { useAction } from '../../hooks/use-action';
import { transferOrganization } from '../../services/organization-service';
import { nameOf } from './member-name';

interface TransferDialogProps {
  candidates: Membership[];
  onClose(): void;
}

export function TransferDialog({ candidates, onClose }: TransferDialogProps): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Membership | null>(null);
  const transfer = useAction(transferOrganization, { onSuccess: onClose });
  return (
    <Dialog
      icon={Crown}
      tone="amber"
      title={t('team.transfer.title')}
      text={t('team.transfer.text')}
      onClose={onClose}
    >
      <View role="radiogroup">
        {candidates.map((member) => (
          <ChoiceRow
            key={member.id}
            leading={<Avatar name={nameOf(member)} />}
            title={nameOf(member)}
            subtitle={member.email}
            chosen={member.id === chosen?.id}
            onPress={() => setChosen(member)}
          />
        ))}
      </View>
      <ErrorText error={transfer.error} />
      <Button
        label={t('team.transfer.confirm')}
        disabled={!chosen}
        busy={transfer.isPending}
        onPress={() => chosen && transfer.mutate(chosen)}
      />
    </Dialog>
  );
}

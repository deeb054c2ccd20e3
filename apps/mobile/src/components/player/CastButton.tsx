import { useMutation } from '@tanstack/react-query';
import Airplay from 'lucide-react-native/icons/airplay';
import CastIcon from 'lucide-react-native/icons/cast';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Tv from 'lucide-react-native/icons/tv';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCastDevice } from '../../hooks/use-cast-device';
import { useRuntime } from '../../hooks/use-runtime';
import type { CastDevice } from '../../ports/cast';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Spinner } from '../Spinner';

export function CastButton(): ReactNode {
  const { t } = useTranslation();
  const { cast } = useRuntime().ports;
  const device = useCastDevice();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        icon={CastIcon}
        color={device ? 'stageBlue' : 'white'}
        label={t('player.cast.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('player.cast.title')} onClose={close}>
          {device ? (
            <Button
              look="secondary"
              icon={MonitorOff}
              label={t('player.cast.stop', { name: device.name })}
              onPress={() => cast.disconnect().then(close)}
            />
          ) : (
            <Receivers onConnected={close} />
          )}
          {cast.AirPlayButton && !device && (
            <RowGroup>
              <Row
                icon={Airplay}
                tone="purple"
                title={t('player.cast.airPlay')}
                subtitle={t('player.cast.airPlayText')}
                trailing={<cast.AirPlayButton />}
              />
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}

function Receivers({ onConnected }: { onConnected(): void }): ReactNode {
  const { t } = useTranslation();
  const { cast } = useRuntime().ports;
  const [devices, setDevices] = useState<CastDevice[]>();
  const connect = useMutation({ mutationFn: cast.connect, onSuccess: onConnected });

  return (
    <>
      <cast.Search onFound={setDevices} />
      {connect.isError && <Banner icon={MonitorOff} tone="red" text={t('player.cast.failed')} />}
      <RowGroup>
        {!devices && (
          <Row icon={CastIcon} title={t('player.cast.searching')} trailing={<Spinner />} />
        )}
        {devices?.length === 0 && (
          <Row
            icon={MonitorOff}
            tone="amber"
            title={t('player.cast.none')}
            subtitle={t('player.cast.noneText')}
          />
        )}
        {devices?.map(({ id, name }) => (
          <Row
            key={id}
            icon={Tv}
            title={name}
            disabled={connect.isPending}
            trailing={connect.isPending && connect.variables === id ? <Spinner /> : undefined}
            onPress={() => connect.mutate(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

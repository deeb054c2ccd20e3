import { formatDuration } from '@showfinch/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import { RowGroup } from '../Card';
import { ChoiceRow } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const RATES = [0.5, 1, 1.25, 1.5, 2];

export function SpeedButton({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const chosenRate = useStore(playback, ({ rate }) => rate);
  const [isChoosing, setIsChoosing] = useState(false);
  const speed = t('player.rate', { rate: chosenRate });

  function choose(rate: number): void {
    playback.setState({ rate });
    setIsChoosing(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('player.speedIs', { speed })}
        onPress={() => setIsChoosing(true)}
        style={tw`items-center justify-center`}
      >
        <Text
          variant="row"
          color={chosenRate === 1 ? 'white' : 'stageBlue'}
          allowFontScaling={false}
        >
          {speed}
        </Text>
      </Touchable>
      {isChoosing && (
        <Sheet title={t('player.speed')} onClose={() => setIsChoosing(false)}>
          <RowGroup>
            {RATES.map((rate) => (
              <ChoiceRow
                key={rate}
                title={t('player.rate', { rate })}
                subtitle={t('player.takes', {
                  length: formatDuration(playback.getState().durationMs / rate),
                })}
                chosen={rate === chosenRate}
                onPress={() => choose(rate)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

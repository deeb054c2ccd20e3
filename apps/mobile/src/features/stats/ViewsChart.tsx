import type { DayViews } from '@showfinch/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import { colors } from '../../theme/colors';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

const HEIGHT = 112;
/** A day without views keeps a stub, so that all days can be counted. */
const STUB_HEIGHT = 3;
const BAR_SHARE = 0.68;

export function ViewsChart({ days }: { days: DayViews[] }): ReactNode {
  const { t } = useTranslation();
  const total = days.reduce((sum, { views }) => sum + views, 0);
  const best = days.reduce((most, day) => (day.views >= most.views ? day : most));
  const labelled = [days[0], days[Math.floor(days.length / 2)], days[days.length - 1]];
  return (
    <Card>
      <View style={tw`gap-0.5`}>
        <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
          <Text role="heading" variant="cardTitle">
            {t('stats.chartTitle', { days: days.length })}
          </Text>
          <Text variant="cardTitle" color="blue">
            {t('common.viewCount', { count: total })}
          </Text>
        </View>
        {total > 0 && (
          <Text variant="caption" color="secondary">
            {t('stats.bestDay', {
              day: formatDay(best.day),
              views: t('common.viewCount', { count: best.views }),
            })}
          </Text>
        )}
      </View>
      <View aria-hidden style={tw`gap-1.5`}>
        <Bars days={days} most={Math.max(1, best.views)} />
        <View style={tw`flex-row justify-between`}>
          {labelled.map(
            (label) =>
              label && (
                <Text
                  key={label.day}
                  variant="small"
                  color="muted"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {formatDay(label.day)}
                </Text>
              ),
          )}
        </View>
      </View>
      <Text variant="caption" color="muted">
        {t('stats.viewMeaning')}
      </Text>
    </Card>
  );
}

function Bars({ days, most }: { days: DayViews[]; most: number }): ReactNode {
  const [width, setWidth] = useState(0);
  const slot = width / days.length;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        {[0.5, HEIGHT / 2].map((y) => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.line}
            strokeDasharray="3 4"
          />
        ))}
        {days.map(({ day, views }, index) => {
          const height = Math.max(STUB_HEIGHT, (HEIGHT * views) / most);
          return (
            <Rect
              key={day}
              x={slot * (index + (1 - BAR_SHARE) / 2)}
              y={HEIGHT - height}
              width={slot * BAR_SHARE}
              height={height}
              rx={2}
              fill={views > 0 ? colors.blue : colors.track}
            />
          );
        })}
      </Svg>
    </View>
  );
}

function formatDay(day: string): string {
  const format = { month: 'short', day: 'numeric', timeZone: 'UTC' } as const;
  return new Date(day).toLocaleDateString(i18n.language, format);
}

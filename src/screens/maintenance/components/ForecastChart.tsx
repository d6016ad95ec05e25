import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import type { ForecastMonth } from '../../../hooks/maintenance/useMaintenance';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/dimensions';
import { useColors } from '../../../theme/themedStyles';
import { FONT_FAMILY } from '../../../theme/typography';

const CHART_HEIGHT = 96;
const BASELINE_Y = 78;
const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.78;

export function ForecastChart({ forecast }: { forecast: ForecastMonth[] }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const colors = useColors();

  const maxCount = Math.max(1, ...forecast.map((month) => month.assetCount));
  const convertToPercentage = (columnCount: number) => `${(columnCount * 100) / forecast.length}%`;
  const description = forecast
    .map(({ monthStart, assetCount }) => `${formatMonth(monthStart)}: ${assetCount}`)
    .join(', ');

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        {t('maintenance.forecast')}
      </AppText>
      <View accessible role="img" aria-label={description}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {forecast.map(({ monthStart, assetCount }, index) => {
            const barHeight = Math.max(MIN_BAR_HEIGHT, (assetCount / maxCount) * MAX_BAR_HEIGHT);
            const labelProps = {
              x: convertToPercentage(index + 0.5),
              textAnchor: 'middle',
              fontFamily: FONT_FAMILY.medium,
              fontSize: 11,
              fill: colors.secondaryText,
            } as const;
            return (
              <G key={monthStart}>
                <Text {...labelProps} y={BASELINE_Y - barHeight - 5}>
                  {assetCount}
                </Text>
                <Rect
                  x={convertToPercentage(index + (1 - BAR_WIDTH_RATIO) / 2)}
                  y={BASELINE_Y - barHeight}
                  width={convertToPercentage(BAR_WIDTH_RATIO)}
                  height={barHeight}
                  rx={Math.min(4, barHeight / 2)}
                  fill={assetCount > 0 ? colors.primary : colors.divider}
                />
                <Text {...labelProps} y={CHART_HEIGHT - 3}>
                  {formatMonth(monthStart).charAt(0).toUpperCase()}
                </Text>
              </G>
            );
          })}
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });

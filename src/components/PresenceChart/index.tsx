import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays } from '@/domain/dates';
import { REQUIRED_DAYS } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';
import { Card } from '../Card';
import type { SimulationProps } from '../SimulationTiles';
import { createChartData } from './chartData';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { CHART_HEIGHT } from './chartScale';

/** Eligible days over time. Screen readers get a summary in place of the drawing. */
export function PresenceChart({ input, simulation }: SimulationProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const data = useMemo(() => createChartData(input, simulation), [input, simulation]);
  const hasPlans = input.plannedTrips.length > 0;

  function describeCurve(name: 'withPlans' | 'withoutPlans'): string {
    const { eligibilityDate, isRequirementMet } = simulation[name];
    const requiredDays = REQUIRED_DAYS;
    if (isRequirementMet) return t(`chart.${name}.alreadyMet`, { requiredDays });
    if (eligibilityDate === null) return t(`chart.${name}.notReached`, { requiredDays });
    return t(`chart.${name}.reached`, { requiredDays, date: formatDate(eligibilityDate) });
  }

  const summary = [
    t('chart.introduction', { count: simulation.withPlans.eligibleDays }),
    describeCurve('withoutPlans'),
    ...(hasPlans ? [describeCurve('withPlans')] : []),
    t('chart.finalTotal', {
      date: formatDate(addDays(input.today, data.lastDay)),
      total: simulation.withPlans.totalsByDay[data.lastDay],
    }),
  ].join(' ');

  return (
    <Card accessible role="img" aria-label={summary}>
      <AppText variant="titleMedium">{t('chart.title')}</AppText>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.plot}>
        {width > 0 && <ChartPlot data={data} today={input.today} width={width} />}
      </View>
      {hasPlans && <ChartLegend />}
    </Card>
  );
}

const styles = StyleSheet.create({ plot: { height: CHART_HEIGHT } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientBackground } from '@/components/GradientBackground';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { REQUIRED_DAYS } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate } from '@/store/presence/selectors';
import { selectToday } from '@/store/todaySlice';
import { selectOpenTrip } from '@/store/trips/selectors';
import { radii, spacing, useAppTheme } from '@/theme';

/** Below this window height, a smaller ring keeps the whole card above the crossing button. */
const COMPACT_WINDOW_HEIGHT = 700;

function StatusPill() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const departureAt = useAppSelector(selectOpenTrip)?.departureAt;
  const patternName = departureAt?.startsWith(today.slice(0, 4)) ? 'dayAndMonth' : 'date';

  return (
    <View style={[styles.status, { backgroundColor: colors.gradientScrim }]}>
      <Icon name={departureAt ? 'map-marker-path' : 'map-marker'} color="onGradient" size={16} />
      <AppText variant="labelMedium" color="onGradient" style={styles.statusText}>
        {departureAt
          ? t('home.outsideSince', { date: formatDate(departureAt, patternName) })
          : t('home.inCanada')}
      </AppText>
    </View>
  );
}

export function ProgressCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { eligibleDays, progress } = useAppSelector(selectPresenceEstimate);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const requiredDays = REQUIRED_DAYS;

  return (
    <GradientBackground style={styles.card}>
      <StatusPill />
      <ProgressRing
        progress={progress}
        size={isCompact ? 156 : 188}
        label={t('home.progressLabel', { eligibleDays, requiredDays })}
      >
        <AppText
          variant={isCompact ? 'displayMedium' : 'displayLarge'}
          color="onGradient"
          allowFontScaling={false}
        >
          {formatNumber(eligibleDays)}
        </AppText>
        <AppText variant="labelMedium" color="onGradient" maxFontSizeMultiplier={1.1}>
          {t('home.ofRequiredDays', { requiredDays })}
        </AppText>
      </ProgressRing>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.lg, borderRadius: radii.large },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  statusText: { flexShrink: 1 },
});

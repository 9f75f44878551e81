import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientBackground } from '@/components/GradientBackground';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { ScalePressable } from '@/components/ScalePressable';
import { REQUIRED_DAYS } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate } from '@/store/presence/selectors';
import { selectToday } from '@/store/todaySlice';
import { selectOpenTrip } from '@/store/trips/selectors';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

const RING_SIZES = {
  compact: { size: 148, countVariant: 'displayMedium', longCountVariant: 'displaySmall' },
  regular: { size: 188, countVariant: 'displayLarge', longCountVariant: 'displayMedium' },
} as const;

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
      <AppText variant="labelMedium" color="onGradient" style={styles.wrappingText}>
        {departureAt
          ? t('home.outsideSince', { date: formatDate(departureAt, patternName) })
          : t('home.inCanada')}
      </AppText>
    </View>
  );
}

export function ProgressCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { eligibleDays, progress } = useAppSelector(selectPresenceEstimate);
  const isCompact = useIsShortScreen();
  const { size, countVariant, longCountVariant } = RING_SIZES[isCompact ? 'compact' : 'regular'];
  const requiredDays = REQUIRED_DAYS;

  return (
    <GradientBackground style={styles.card}>
      <StatusPill />
      <ProgressRing
        progress={progress}
        size={size}
        label={t('home.progressLabel', { eligibleDays, requiredDays })}
      >
        <AppText
          variant={eligibleDays < 1000 ? countVariant : longCountVariant}
          color="onGradient"
          allowFontScaling={false}
        >
          {formatNumber(eligibleDays)}
        </AppText>
        <AppText variant="labelMedium" color="onGradient" maxFontSizeMultiplier={1.1}>
          {t('home.ofRequiredDays', { requiredDays })}
        </AppText>
      </ProgressRing>
      <ScalePressable onPress={() => navigation.navigate('CountDetail')} style={styles.link}>
        <AppText variant="labelMedium" color="onGradient" isCentered style={styles.wrappingText}>
          {t('home.howCounted')}
        </AppText>
        <Icon name="chevron-right" color="onGradient" size={18} />
      </ScalePressable>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: spacing.lg,
    paddingBottom: spacing.xxs,
    borderRadius: radii.large,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    marginBottom: spacing.md,
    borderRadius: radii.card,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  wrappingText: { flexShrink: 1 },
});

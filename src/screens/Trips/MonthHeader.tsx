import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { LocalDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import { LIMITED_FONT_SCALE, spacing } from '@/theme';

const MONTHS_PER_YEAR = 12;

interface MonthHeaderProps {
  /** Any date of the month. */
  date: LocalDate;
  onMove: (monthCount: number) => void;
}

export function MonthHeader({ date, onMove }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-double-left"
        label={t('calendar.previousYear')}
        onPress={() => onMove(-MONTHS_PER_YEAR)}
      />
      <IconButton
        icon="chevron-left"
        label={t('calendar.previousMonth')}
        onPress={() => onMove(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="titleSmall"
        color="primary"
        isCentered
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {formatDate(date, 'month')}
      </AppText>
      <IconButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={() => onMove(1)} />
      <IconButton
        icon="chevron-double-right"
        label={t('calendar.nextYear')}
        onPress={() => onMove(MONTHS_PER_YEAR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
});

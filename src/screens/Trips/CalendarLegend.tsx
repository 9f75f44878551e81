import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { CalendarDay, DayKind } from '@/domain/presence';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import { DayMark } from './DayMark';

const MAIN_KINDS: DayKind[] = ['IN_CANADA', 'TRAVEL_DAY', 'ABSENT', 'PLANNED'];
/** Listed only in a month that has them. */
const RARE_KINDS: DayKind[] = ['EXCLUDED', 'BEFORE_STATUS'];

/** Names each mark and counts its days in `days`. */
export function CalendarLegend({ days }: { days: CalendarDay[] }) {
  const { t } = useTranslation();
  const width = useIsLargeText() ? '100%' : '50%';
  const countKind = (kind: DayKind) => days.filter((day) => day.kind === kind).length;

  return (
    <View style={styles.legend}>
      {[...MAIN_KINDS, ...RARE_KINDS.filter((kind) => countKind(kind) > 0)].map((kind) => (
        <View key={kind} accessible style={[styles.entry, { width }]}>
          <DayMark kind={kind} />
          <View style={styles.texts}>
            <AppText variant="labelMedium">{t(`calendar.kinds.${kind}`)}</AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('common.days', { count: countKind(kind) })}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.sm },
  texts: { flex: 1 },
});

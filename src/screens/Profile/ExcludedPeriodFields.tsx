import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { bindField } from '@/components/bindField';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { SectionHeader } from '@/components/SectionHeader';
import type { DateRange } from '@/domain/dates';
import type { ProfileFormValues } from '@/domain/profileForm';
import { MAX_EXCLUDED_PERIOD_COUNT } from '@/domain/records/profile';
import { radii, spacing, useAppTheme } from '@/theme';

export function ExcludedPeriodFields({ form }: { form: FormikProps<ProfileFormValues> }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const periods = form.values.excludedPeriods;
  const setPeriods = (value: DateRange[]) => void form.setFieldValue('excludedPeriods', value);

  return (
    <>
      <SectionHeader title={t('profile.excluded.section')} />
      <AppText color="onSurfaceVariant" style={styles.explanation}>
        {t('profile.excluded.explanation')}
      </AppText>
      {periods.map((period, index) => {
        const number = index + 1;
        return (
          <View key={index} style={[styles.period, { borderColor: colors.outlineVariant }]}>
            <DateField
              {...bindField(form, `excludedPeriods.${index}.startDate`)}
              label={t('profile.excluded.startDate', { number })}
            />
            <DateField
              {...bindField(form, `excludedPeriods.${index}.endDate`)}
              label={t('profile.excluded.endDate', { number })}
              suggestedDate={period.startDate}
            />
            <Button
              variant="dangerText"
              label={t('profile.excluded.remove', { number })}
              onPress={() => setPeriods(periods.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
        );
      })}
      {periods.length < MAX_EXCLUDED_PERIOD_COUNT && (
        <Button
          variant="text"
          icon="plus"
          label={t('profile.excluded.add')}
          onPress={() => setPeriods([...periods, { startDate: '', endDate: '' }])}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs },
  period: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: 0,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs },
});

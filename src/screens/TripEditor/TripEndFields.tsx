import type { FormikProps } from 'formik';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { bindField } from '@/components/bindField';
import { DateField } from '@/components/DateField';
import { TimeField } from '@/components/TimeField';
import { isValidDate } from '@/domain/dates';
import type { TripFormValues } from '@/domain/trips/tripForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

interface TripEndFieldsProps {
  form: FormikProps<TripFormValues>;
  end: 'departure' | 'return';
  dateInputRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
  /** Called when typing completes a valid date. */
  onDateTyped?: () => void;
}

export function TripEndFields({
  form,
  end,
  dateInputRef,
  autoFocus,
  onDateTyped,
}: TripEndFieldsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const dateField = bindField(form, `${end}.date`);
  const timeField = bindField(form, `${end}.time`);

  return (
    <View style={[styles.fields, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.date}>
        <DateField
          {...dateField}
          ref={dateInputRef}
          label={t(`tripEditor.${end}.date`)}
          hint={end === 'return' ? t('tripEditor.returnHint') : undefined}
          suggestedDate={form.values.departure.date}
          autoFocus={autoFocus}
          onChangeText={(text) => {
            dateField.onChangeText(text);
            if (isValidDate(text) && dateInputRef.current?.isFocused()) onDateTyped?.();
          }}
        />
      </View>
      <View style={!isLargeText && styles.time}>
        <TimeField
          {...timeField}
          hint={timeField.value === '' ? t('tripEditor.timeHint') : undefined}
          label={t(`tripEditor.${end}.time`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  date: { flex: 4 },
  time: { flex: 3 },
});

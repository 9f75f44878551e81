import type { FormikProps } from 'formik';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { bindField } from '@/components/bindField';
import { DateField } from '@/components/DateField';
import { TimeField } from '@/components/TimeField';
import { isValidDate } from '@/domain/dates';
import type { TripFormValues } from '@/domain/trips/tripForm';
import { spacing } from '@/theme';

// The time moves under the date when the text of either would be cut off.
const FIELD_FRAME_WIDTH = 70;
const DATE_TEXT_WIDTH = 104;
const TIME_TEXT_WIDTH = 56;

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
  const { fontScale } = useWindowDimensions();
  const dateField = bindField(form, `${end}.date`);
  const timeField = bindField(form, `${end}.time`);

  return (
    <View style={styles.fields}>
      <View style={[styles.date, { minWidth: FIELD_FRAME_WIDTH + DATE_TEXT_WIDTH * fontScale }]}>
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
      <View style={[styles.time, { minWidth: FIELD_FRAME_WIDTH + TIME_TEXT_WIDTH * fontScale }]}>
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
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flex: 4 },
  time: { flex: 3 },
});

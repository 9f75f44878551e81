import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DatePickerModal } from 'react-native-paper-dates';

import { isValidDate, toLocalDate, type LocalDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';

import { IconButton } from './IconButton';
import { maskDate } from './inputMasks';
import { TextField, type TextFieldProps } from './TextField';

interface DateFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The date that the calendar opens on while the field is empty. Defaults to today. */
  suggestedDate?: LocalDate;
}

/** A date that can be typed or picked. It spells a valid date out, so that a typo is noticed. */
export function DateField({ suggestedDate, onChangeText, hint, ...fieldProps }: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const today = useAppSelector(selectToday);
  const { formatDate } = useFormatter();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { label, value } = fieldProps;
  const pickerDate = [value, suggestedDate ?? ''].find(isValidDate) ?? today;

  return (
    <>
      <TextField
        {...fieldProps}
        hint={isValidDate(value) ? formatDate(value, 'longDate') : hint}
        placeholder={t('common.datePlaceholder')}
        keyboardType="number-pad"
        autoComplete="off"
        onChangeText={(text) => onChangeText(maskDate(text))}
        trailing={
          <IconButton
            icon="calendar-blank-outline"
            color="primary"
            label={t('common.pickDate', { label })}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerVisible(true);
            }}
          />
        }
      />
      {isPickerVisible && (
        <DatePickerModal
          visible
          mode="single"
          locale={i18n.language}
          label={label}
          saveLabel={t('common.done')}
          allowEditing={false}
          animationType="fade"
          startYear={1940}
          endYear={moment(today).year() + 10}
          date={moment(pickerDate).toDate()}
          onDismiss={() => setIsPickerVisible(false)}
          onConfirm={({ date }) => {
            setIsPickerVisible(false);
            if (date) onChangeText(toLocalDate(date));
          }}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TimePickerModal } from 'react-native-paper-dates';

import { isValidTime, UNKNOWN_TIME } from '@/domain/dates';

import { IconButton } from './IconButton';
import { maskTime } from './inputMasks';
import { TextField, type TextFieldProps } from './TextField';

interface TimeFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A 24-hour time that can be typed or picked. */
export function TimeField({ onChangeText, ...fieldProps }: TimeFieldProps) {
  const { t, i18n } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { label, value } = fieldProps;
  const [hours, minutes] = (isValidTime(value) ? value : UNKNOWN_TIME).split(':').map(Number);

  return (
    <>
      <TextField
        {...fieldProps}
        placeholder={t('common.timePlaceholder')}
        keyboardType="number-pad"
        autoComplete="off"
        onChangeText={(text) => onChangeText(maskTime(text))}
        trailing={
          <IconButton
            icon="clock-outline"
            color="primary"
            label={t('common.pickTime', { label })}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerVisible(true);
            }}
          />
        }
      />
      {isPickerVisible && (
        <TimePickerModal
          visible
          locale={i18n.language}
          label={label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          hours={hours}
          minutes={minutes}
          onDismiss={() => setIsPickerVisible(false)}
          onConfirm={(time) => {
            setIsPickerVisible(false);
            const parts = [time.hours, time.minutes];
            onChangeText(parts.map((part) => String(part).padStart(2, '0')).join(':'));
          }}
        />
      )}
    </>
  );
}

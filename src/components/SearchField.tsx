import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(fieldProps: SearchFieldProps) {
  const { t } = useTranslation();
  const { value, onChangeText } = fieldProps;
  return (
    <TextField
      {...fieldProps}
      isLabelInline
      icon="magnify"
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

import type { FormikProps } from 'formik';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { DocumentDetails } from '@/domain/documents/documentDetails';
import { DOCUMENT_CATEGORIES, MAX_TITLE_LENGTH } from '@/domain/records/scannedDocument';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { bindField } from './bindField';
import { ChipGroup } from './ChipGroup';
import { TextField } from './TextField';

interface DocumentFieldsProps {
  form: FormikProps<DocumentDetails>;
  autoFocus?: boolean;
}

export function DocumentFields({ form, autoFocus }: DocumentFieldsProps) {
  const { t } = useTranslation();
  const titleInput = useRef<TextInput>(null);
  const { submitCount, isValid } = form;

  // Focus scrolls the field and its error into view.
  useEffect(() => {
    if (submitCount > 0 && !isValid) titleInput.current?.focus();
  }, [submitCount, isValid]);

  return (
    <>
      <TextField
        {...bindField(form, 'title')}
        ref={titleInput}
        label={t('documents.title')}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={autoFocus}
        autoComplete="off"
        returnKeyType="done"
      />
      <View>
        <AppText variant="labelMedium" color="onSurfaceVariant" aria-hidden style={styles.label}>
          {t('documents.category')}
        </AppText>
        <ChipGroup
          label={t('documents.category')}
          options={DOCUMENT_CATEGORIES.map((value) => ({
            value,
            label: t(`documents.categories.${value}`),
          }))}
          value={form.values.category}
          onChange={(category) => void form.setFieldValue('category', category)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs },
});

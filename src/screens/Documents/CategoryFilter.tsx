import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import type { ChoiceProps } from '@/components/choice';
import type { DocumentCategory } from '@/domain/documents/documentDetails';
import { DOCUMENT_CATEGORIES } from '@/domain/records/scannedDocument';
import { spacing } from '@/theme';

/** A null `value` selects every category. */
export function CategoryFilter(props: Omit<ChoiceProps<DocumentCategory | null>, 'options'>) {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('documents.allCategories') },
    ...DOCUMENT_CATEGORIES.map((value) => ({ value, label: t(`documents.categories.${value}`) })),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup label={t('documents.category')} options={options} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg },
});

import { useTranslation } from 'react-i18next';

import { ChipFilter } from '@/components/ChipFilter';
import type { ChoiceProps } from '@/components/choice';
import type { DocumentCategory } from '@/domain/documents/documentDetails';
import { DOCUMENT_CATEGORIES } from '@/domain/records/scannedDocument';

/** A null `value` selects every category. */
export function CategoryFilter(props: Omit<ChoiceProps<DocumentCategory | null>, 'options'>) {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('documents.allCategories') },
    ...DOCUMENT_CATEGORIES.map((value) => ({ value, label: t(`documents.categories.${value}`) })),
  ];
  return <ChipFilter label={t('documents.category')} options={options} {...props} />;
}

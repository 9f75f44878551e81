import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { checkTitle, type DocumentDetails } from '@/domain/documents/documentDetails';

/** The form of `DocumentFields`. `saveDetails` receives a valid, trimmed title. */
export function useDocumentForm(
  { title, category }: DocumentDetails,
  saveDetails: (details: DocumentDetails) => Promise<void>,
) {
  const { t } = useTranslation();
  return useFormik<DocumentDetails>({
    initialValues: { title, category },
    validate(values) {
      const problemKey = checkTitle(values.title);
      return problemKey ? { title: t(problemKey) } : {};
    },
    onSubmit: (values) => saveDetails({ ...values, title: values.title.trim() }),
  });
}

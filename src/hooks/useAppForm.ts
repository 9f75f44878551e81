import { useFormik, type FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';

import type { FormProblems } from '@/domain/fieldProblem';

import { useProblemText } from './useProblemText';
import { useToast } from './useToast';

interface AppFormOptions<Values> {
  initialValues: Values;
  checkValues: (values: Values) => FormProblems;
  /** Resolves to whether the values were stored. */
  saveValues: (values: Values) => Promise<boolean>;
}

/** A formik form whose rules are a function of the domain. */
export function useAppForm<Values extends FormikValues>({
  initialValues,
  checkValues,
  saveValues,
}: AppFormOptions<Values>) {
  const { t } = useTranslation();
  const { toFormErrors } = useProblemText();
  const showToast = useToast();

  const form = useFormik({
    initialValues,
    validate: (values) => toFormErrors(checkValues(values)),
    onSubmit: saveValues,
  });

  /** Resolves to true if the values were valid and are stored. */
  async function submitForm(): Promise<boolean> {
    // formik resolves to undefined for invalid values. Their field may be scrolled out of view.
    const isStored = (await form.submitForm()) as boolean | undefined;
    if (isStored === undefined) showToast({ message: t('validation.notSaved') });
    return isStored === true;
  }

  return { form, submitForm };
}

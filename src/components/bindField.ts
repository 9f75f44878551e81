import { getIn, type FormikProps } from 'formik';

/** Returns the props that connect a text, date or time field to `form`. `path` may be nested. */
export function bindField<Values>(form: FormikProps<Values>, path: string) {
  const isErrorShown = form.submitCount > 0 || getIn(form.touched, path) === true;
  const value = getIn(form.values, path) as string;
  return {
    value,
    error: isErrorShown ? (getIn(form.errors, path) as string | undefined) : undefined,
    onChangeText: (text: string) => void form.setFieldValue(path, text),
    // Leaving an empty field, for example to open its picker, is not yet an error.
    onBlur: () => void form.setFieldTouched(path, value !== ''),
  };
}

import { object, string, type InferType } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;

// yup's email() accepts an address without a top-level domain, such as "name@gmail".
const TOP_LEVEL_DOMAIN_PATTERN = /\.[^.@]{2,}$/;

const emailField = string()
  .trim()
  .lowercase()
  .required('account.validation.emailRequired')
  .email('account.validation.emailInvalid')
  .matches(TOP_LEVEL_DOMAIN_PATTERN, {
    message: 'account.validation.emailInvalid',
    excludeEmptyString: true,
  });

/** Has no minimum password length: Firebase's reset page accepts a shorter one than the app. */
export const credentialsSchema = object({
  email: emailField,
  password: string().required('account.validation.passwordRequired'),
});

export const passwordResetSchema = credentialsSchema.pick(['email']);

export type Credentials = InferType<typeof credentialsSchema>;

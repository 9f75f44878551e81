import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { bindField } from '@/components/bindField';
import { DateField } from '@/components/DateField';
import { ReasonRow } from '@/components/ReasonRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import type { ProfileFormValues } from '@/domain/profileForm';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/records/user';
import { useAuthUser } from '@/hooks/useAccountSession';

import { ExcludedPeriodFields } from './ExcludedPeriodFields';

interface ProfileFieldsProps {
  form: FormikProps<ProfileFormValues>;
  /** Further questions, shown after the status dates. */
  children?: ReactNode;
}

export function ProfileFields({ form, children }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const { email } = useAuthUser();

  return (
    <>
      <SectionHeader title={t('profile.statusSection')} />
      <DateField
        {...bindField(form, 'prStartDate')}
        label={t('profile.prStartDate')}
        hint={t('profile.prStartHint')}
      />
      <DateField
        {...bindField(form, 'temporaryStartDate')}
        label={t('common.optionalLabel', { label: t('profile.temporaryStartDate') })}
        hint={t('profile.temporaryStartHint')}
        suggestedDate={form.values.prStartDate}
      />
      {children}
      <ExcludedPeriodFields form={form} />
      <SectionHeader title={t('profile.personalSection')} />
      <TextField
        {...bindField(form, 'displayName')}
        label={t('common.optionalLabel', { label: t('profile.name') })}
        hint={t('profile.signedInAs', { email })}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <RowGroup>
        <ReasonRow
          title={t('profile.defaultReason')}
          description={t('profile.defaultReasonDescription')}
          value={form.values.defaultReason}
          onChange={(reason) => void form.setFieldValue('defaultReason', reason)}
        />
      </RowGroup>
    </>
  );
}

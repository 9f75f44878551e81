import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  checkProfileForm,
  createProfileFromForm,
  createSetupTrip,
  toProfileFormValues,
  type ProfileFormValues,
} from '@/domain/profileForm';
import { hasCountEdits, mergeProfileEdits } from '@/domain/profileFormEdits';
import { useAppForm } from '@/hooks/useAppForm';
import { useGetUser } from '@/hooks/useGetUser';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveRecords } from '@/store/records/saveRecords';
import { selectProfile } from '@/store/records/selectors';
import { selectToday } from '@/store/todaySlice';

export function useProfileForm() {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getUser = useGetUser();
  const today = useAppSelector(selectToday);
  const profile = useAppSelector(selectProfile);

  const getCurrentValues = () => toProfileFormValues(getUser(), profile);
  const [initialValues] = useState(getCurrentValues);
  // A failed write stays in memory, so the next save's edits are relative to its values.
  const [savedValues, setSavedValues] = useState(initialValues);
  const applyEdits = (values: ProfileFormValues) =>
    mergeProfileEdits(savedValues, values, getCurrentValues());

  /** Problems of periods are keyed by index, so they refer to the list that the form shows. */
  const checkValues = (values: ProfileFormValues) =>
    checkProfileForm({ ...applyEdits(values), excludedPeriods: values.excludedPeriods }, today);

  async function saveProfile(editedValues: ProfileFormValues): Promise<boolean> {
    const current = getCurrentValues();
    const values = applyEdits(editedValues);
    const displayName = values.displayName.trim();
    const isUserEdited = !profile || displayName !== current.displayName;
    const isCountEdited = hasCountEdits(current, values);
    const isReasonEdited = values.defaultReason !== current.defaultReason;
    const upsert = {
      user: isUserEdited ? [{ ...getUser(), displayName }] : [],
      profile:
        isCountEdited || isReasonEdited ? [createProfileFromForm(values, profile, today)] : [],
      trips: values.isInCanada ? [] : [createSetupTrip(values, idGenerator.createId())],
    };

    setSavedValues(editedValues);
    // A changed reason must not overwrite dates that another phone corrected concurrently.
    const isLowPriority = isReasonEdited && !isCountEdited;
    const isStored = await dispatch(saveRecords({ upsert }, { isLowPriority }));
    if (!isStored) showToast({ message: t('storage.writeFailed') });
    return isStored;
  }

  return useAppForm({ initialValues, checkValues, saveValues: saveProfile });
}

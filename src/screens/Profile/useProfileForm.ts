import { useState } from 'react';

import { toDateTime } from '@/domain/dates';
import {
  checkProfileForm,
  createProfileFromForm,
  createSetupTrip,
  type ProfileFormValues,
} from '@/domain/profileForm';
import { DEFAULT_DESTINATION } from '@/domain/records/trip';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/records/user';
import { useAuthUser } from '@/hooks/useAccountSession';
import { useAppForm } from '@/hooks/useAppForm';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/store/hooks';
import { selectProfile, selectUser } from '@/store/records/selectors';
import { selectToday } from '@/store/todaySlice';

export function useProfileForm() {
  const { clock, idGenerator } = useServices();
  const saveRecords = useSaveRecords();
  const authUser = useAuthUser();
  const today = useAppSelector(selectToday);
  const profile = useAppSelector(selectProfile);
  const user = useAppSelector(selectUser);

  const [initialValues] = useState<ProfileFormValues>({
    displayName: user?.displayName ?? authUser.displayName.slice(0, MAX_DISPLAY_NAME_LENGTH),
    prStartDate: profile?.prStartDate ?? '',
    temporaryStartDate: profile?.temporaryStartDate ?? '',
    excludedPeriods: profile?.excludedPeriods ?? [],
    defaultReason: profile?.defaultReason ?? null,
    isInCanada: true,
    departureDate: '',
    destination: DEFAULT_DESTINATION,
  });

  function saveProfile(values: ProfileFormValues): Promise<boolean> {
    const updatedUser = {
      id: authUser.id,
      email: authUser.email,
      displayName: values.displayName.trim(),
      createdAt: user?.createdAt ?? toDateTime(clock.now()),
    };
    return saveRecords({
      upsert: {
        user: [updatedUser],
        profile: [createProfileFromForm(values, profile)],
        trips: values.isInCanada ? [] : [createSetupTrip(values, idGenerator.createId())],
      },
    });
  }

  return useAppForm({
    initialValues,
    checkValues: (values) => checkProfileForm(values, today),
    saveValues: saveProfile,
  });
}

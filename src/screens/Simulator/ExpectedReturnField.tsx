import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateField';
import { checkUpcomingDate } from '@/domain/fieldProblem';
import { useGetUser } from '@/hooks/useGetUser';
import { useLiveDateError } from '@/hooks/useLiveDateError';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useAppSelector } from '@/store/hooks';
import { selectExpectedReturnDate } from '@/store/presence/selectors';
import { selectToday } from '@/store/todaySlice';

/** Saves a valid or empty date at once. `tripId` is the open trip. */
export function ExpectedReturnField({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const saveRecords = useSaveRecords();
  const today = useAppSelector(selectToday);
  const getUser = useGetUser();
  const storedDate = useAppSelector(selectExpectedReturnDate);
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const text = invalidText ?? storedDate ?? '';
  const errorProps = useLiveDateError(text, checkUpcomingDate(text, today));

  function changeDate(date: string) {
    const isValid = date === '' || !checkUpcomingDate(date, today);
    setInvalidText(isValid ? null : date);
    if (!isValid) return;
    const expectedReturn = date === '' ? null : { tripId, date };
    void saveRecords({ upsert: { user: [{ ...getUser(), expectedReturn }] } });
  }

  return (
    <DateField
      {...errorProps}
      label={t('simulator.expectedReturn')}
      hint={t('simulator.expectedReturnHint')}
      value={text}
      onChangeText={changeDate}
    />
  );
}

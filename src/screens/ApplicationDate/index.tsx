import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { checkApplicationDateForm } from '@/domain/plans/applicationDateForm';
import { estimateApplicationDate, estimatePresence } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveDateError } from '@/hooks/useLiveDateError';
import { useAppSelector } from '@/store/hooks';
import { selectProjectionInput } from '@/store/presence/selectors';

import { LongestTripNotice } from './LongestTripNotice';
import { TotalTiles } from './TotalTiles';

export function ApplicationDateScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const input = useAppSelector(selectProjectionInput);
  const [applicationDate, setApplicationDate] = useState('');
  const [tripStartDate, setTripStartDate] = useState(input.today);
  const problems = checkApplicationDateForm({ applicationDate, tripStartDate }, input.today);
  const applicationDateError = useLiveDateError(applicationDate, problems.applicationDate);
  const tripStartDateError = useLiveDateError(tripStartDate, problems.tripStartDate);

  const { eligibilityDate } = useMemo(() => estimatePresence(input), [input]);
  const estimate = problems.applicationDate
    ? null
    : estimateApplicationDate(input, {
        applicationDate,
        tripStartDate: problems.tripStartDate ? null : tripStartDate,
      });
  const earliestDateAction = eligibilityDate !== null && {
    label: t('applicationDate.useEarliestDate', { date: formatDate(eligibilityDate) }),
    onPress: () => setApplicationDate(eligibilityDate),
  };

  return (
    <Screen header={<StackHeader title={t('applicationDate.title')} />}>
      <DateField
        {...applicationDateError}
        label={t('applicationDate.date')}
        value={applicationDate}
        suggestedDate={eligibilityDate ?? undefined}
        onChangeText={setApplicationDate}
      />
      {estimate ? (
        <>
          <TotalTiles estimate={estimate} hasPlans={input.plannedTrips.length > 0} />
          {estimate.surplusDays < 0 ? (
            <Notice
              tone="warning"
              title={t('applicationDate.notMetTitle')}
              message={t('applicationDate.notMetMessage')}
              actions={earliestDateAction ? [earliestDateAction] : []}
            />
          ) : (
            <>
              <SectionHeader title={t('applicationDate.furtherTrip')} />
              <DateField
                {...tripStartDateError}
                label={t('applicationDate.tripStartDate')}
                value={tripStartDate}
                onChangeText={setTripStartDate}
              />
              {!problems.tripStartDate && <LongestTripNotice trip={estimate.longestTrip} />}
            </>
          )}
          <EstimateDisclaimer />
        </>
      ) : (
        <StateMessage
          icon="calendar-star-outline"
          title={t('applicationDate.emptyTitle')}
          message={t('applicationDate.emptyMessage')}
        >
          {earliestDateAction && <Button variant="tonal" {...earliestDateAction} />}
        </StateMessage>
      )}
    </Screen>
  );
}

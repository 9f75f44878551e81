import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { getMonthRange } from '@/domain/months';
import { classifyDays, type CalendarDay } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectProjectionInput } from '@/store/presence/selectors';

import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { useDayEntries } from './useDayEntries';

export function TripCalendar() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const listEntries = useDayEntries();
  const input = useAppSelector(selectProjectionInput);
  const [monthOffset, setMonthOffset] = useState(0);
  // Set while the user chooses among the several trips of one day.
  const [sharedDay, setSharedDay] = useState<CalendarDay | null>(null);
  const month = useMemo(() => getMonthRange(input.today, monthOffset), [input.today, monthOffset]);
  const days = useMemo(() => classifyDays(input, month), [input, month]);
  const closeDialog = () => setSharedDay(null);

  function openDay(day: CalendarDay) {
    const entries = listEntries(day);
    if (entries.length > 1) setSharedDay(day);
    else entries[0]?.openEditor();
  }

  return (
    <>
      <MonthHeader
        date={month.startDate}
        onMove={(monthCount) => setMonthOffset((offset) => offset + monthCount)}
      />
      <MonthGrid days={days} onPressDay={openDay} />
      <CalendarLegend days={days} />
      <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
        {t('calendar.hint')}
      </AppText>
      <EstimateDisclaimer />
      {monthOffset !== 0 && (
        <Button
          variant="text"
          label={t('calendar.backToToday')}
          onPress={() => setMonthOffset(0)}
        />
      )}
      {sharedDay && (
        <AppDialog
          isVisible
          title={formatDate(sharedDay.date)}
          onDismiss={closeDialog}
          buttons={<Button variant="text" label={t('common.cancel')} onPress={closeDialog} />}
        >
          <RowGroup>
            {listEntries(sharedDay).map(({ id, title, subtitle, openEditor }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={subtitle}
                onPress={() => {
                  closeDialog();
                  openEditor();
                }}
              />
            ))}
          </RowGroup>
        </AppDialog>
      )}
    </>
  );
}

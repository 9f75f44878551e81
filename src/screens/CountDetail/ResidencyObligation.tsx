import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { InfoTile, TileRow } from '@/components/InfoTile';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { estimateResidencyObligation, RESIDENCY_REQUIRED_DAYS } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceInput } from '@/store/presence/selectors';

const STATUS_TONES = { MET: 'success', ON_TRACK: 'info', NOT_MET: 'warning' } as const;

export function ResidencyObligation() {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatter();
  const input = useAppSelector(selectPresenceInput);
  const { status, period, isFirstFiveYears, presentDays, remainingAbsenceDays } = useMemo(
    () => estimateResidencyObligation(input),
    [input],
  );
  const requiredDays = RESIDENCY_REQUIRED_DAYS;

  return (
    <>
      <SectionHeader title={t('residency.title')} />
      <Notice
        tone={STATUS_TONES[status]}
        title={t(`residency.status.${status}`)}
        message={t(isFirstFiveYears ? 'residency.firstFiveYears' : 'residency.lastFiveYears', {
          requiredDays,
          dates: formatDateRange(period.startDate, period.endDate),
        })}
      />
      <TileRow>
        <InfoTile
          label={t('residency.presentDays')}
          value={formatNumber(presentDays)}
          caption={t('residency.requiredDays', { requiredDays })}
        />
        <InfoTile
          label={t('residency.remainingAbsence')}
          value={formatNumber(remainingAbsenceDays)}
          caption={t('residency.remainingAbsenceHint')}
        />
      </TileRow>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('residency.daysAbroad')}
      </AppText>
    </>
  );
}

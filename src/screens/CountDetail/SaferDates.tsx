import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { InfoTile, TileRow } from '@/components/InfoTile';
import { SectionHeader } from '@/components/SectionHeader';
import { findDateWithMargin, findDateWithoutPrePrCredit, REQUIRED_DAYS } from '@/domain/presence';
import { useEligibilityDateText } from '@/hooks/useEligibilityDateText';
import { useGetUser } from '@/hooks/useGetUser';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useAppSelector } from '@/store/hooks';
import {
  selectPresenceEstimate,
  selectPresenceInput,
  selectSafetyMarginDays,
} from '@/store/presence/selectors';
import { selectOpenTrip } from '@/store/trips/selectors';

const MARGIN_OPTIONS = [7, 14, 30, 45, 60, 90];

/** The earliest date beside two more cautious ones. */
export function SaferDates() {
  const { t } = useTranslation();
  const formatEligibilityDate = useEligibilityDateText();
  const saveRecords = useSaveRecords();
  const getUser = useGetUser();
  const input = useAppSelector(selectPresenceInput);
  const { eligibilityDate, prePrCredit } = useAppSelector(selectPresenceEstimate);
  const isOutside = useAppSelector(selectOpenTrip) !== undefined;
  const marginDays = useAppSelector(selectSafetyMarginDays);
  const marginDate = useMemo(() => findDateWithMargin(input, marginDays), [input, marginDays]);
  const dateWithoutCredit = useMemo(() => findDateWithoutPrePrCredit(input), [input]);
  const requiredDays = REQUIRED_DAYS;

  function saveMargin(safetyMarginDays: number) {
    void saveRecords({ upsert: { user: [{ ...getUser(), safetyMarginDays }] } });
  }

  return (
    <>
      <SectionHeader
        title={t('saferDates.title')}
        detail={isOutside ? t('home.ifYouReturnToday') : t('home.ifYouStay')}
      />
      <TileRow>
        <InfoTile
          label={t('home.earliestDate')}
          value={formatEligibilityDate(eligibilityDate)}
          caption={t('saferDates.atTotal', { total: requiredDays })}
        />
        <InfoTile
          isHighlighted
          label={t('saferDates.withMargin')}
          value={formatEligibilityDate(marginDate)}
          caption={t('saferDates.atTotal', { total: requiredDays + marginDays })}
        />
      </TileRow>
      <Card>
        <AppText variant="titleMedium">{t('saferDates.margin')}</AppText>
        <AppText color="onSurfaceVariant">
          {t('saferDates.marginMessage', { requiredDays })}
        </AppText>
        <ChipGroup
          label={t('saferDates.margin')}
          options={MARGIN_OPTIONS.map((count) => ({
            value: count,
            label: t('common.days', { count }),
          }))}
          value={marginDays}
          onChange={saveMargin}
        />
      </Card>
      {prePrCredit > 0 && (
        <Card accessible>
          <AppText variant="titleMedium">{t('saferDates.withoutCredit')}</AppText>
          <AppText variant="titleLarge">{formatEligibilityDate(dateWithoutCredit)}</AppText>
          <AppText color="onSurfaceVariant">
            {t('saferDates.withoutCreditMessage', { requiredDays })}
          </AppText>
        </Card>
      )}
    </>
  );
}

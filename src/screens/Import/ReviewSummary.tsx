import { useTranslation } from 'react-i18next';

import { DestinationRow } from '@/components/DestinationRow';
import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { InfoTile, TileRow } from '@/components/InfoTile';
import { Notice } from '@/components/Notice';
import { ReasonRow } from '@/components/ReasonRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { replaceUnknownDestination, replaceUnknownReason } from '@/domain/import';
import { useFormatter } from '@/hooks/useFormatter';
import { useTripText } from '@/hooks/useTripText';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate } from '@/store/presence/selectors';

import type { ImportReview } from './useImportReview';

export function ReviewSummary({ review, isI94 }: { review: ImportReview; isI94: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatDestination } = useTripText();
  const { eligibleDays } = useAppSelector(selectPresenceEstimate);
  const { newRows, problemRows, eligibleDaysAfter, defaults, setDefaults, updateRows } = review;

  const eligibleDayDecrease = eligibleDays - eligibleDaysAfter;
  const unknownDestinationCount = problemRows.filter(({ row }) => row.unknownDestination).length;
  const unknownReasonCount = problemRows.filter(({ row }) => row.unknownReason).length;
  const needsDestination =
    unknownDestinationCount > 0 || newRows.some((row) => row.destination === null);
  const needsReason = newRows.some((row) => row.reason === null);

  return (
    <>
      <TileRow>
        <InfoTile
          label={t('importReview.totalNow')}
          value={formatNumber(eligibleDays)}
          caption={t('importReview.totalNowUnit', { count: eligibleDays })}
        />
        <InfoTile
          isHighlighted
          label={t('importReview.totalAfter')}
          value={formatNumber(eligibleDaysAfter)}
          caption={
            eligibleDayDecrease > 0
              ? t('importReview.fewerDays', { count: eligibleDayDecrease })
              : t('importReview.noChange')
          }
        />
      </TileRow>
      <EstimateDisclaimer />
      {isI94 && (
        <Notice title={t('importReview.i94Title')} message={t('importReview.i94Message')} />
      )}
      {(needsDestination || needsReason) && (
        <>
          <SectionHeader title={t('importReview.defaultsTitle')} />
          <RowGroup>
            {needsDestination && (
              <DestinationRow
                value={defaults.destination}
                onChange={(destination) => setDefaults({ ...defaults, destination })}
              />
            )}
            {needsReason && (
              <ReasonRow
                title={t('trips.reason')}
                description={t('trips.reasonDescription')}
                value={defaults.reason}
                onChange={(reason) => setDefaults({ ...defaults, reason })}
              />
            )}
          </RowGroup>
        </>
      )}
      {unknownDestinationCount > 0 && (
        <Notice
          tone="warning"
          message={t('importReview.unknownDestinations', { count: unknownDestinationCount })}
          actions={[
            {
              label: t('importReview.useValue', { value: formatDestination(defaults) }),
              onPress: () =>
                updateRows((row) => replaceUnknownDestination(row, defaults.destination)),
            },
          ]}
        />
      )}
      {unknownReasonCount > 0 && (
        <Notice
          tone="warning"
          message={t('importReview.unknownReasons', { count: unknownReasonCount })}
          actions={[
            {
              label: t('importReview.useValue', { value: t('trips.reasons.OTHER') }),
              onPress: () => updateRows(replaceUnknownReason),
            },
          ]}
        />
      )}
    </>
  );
}

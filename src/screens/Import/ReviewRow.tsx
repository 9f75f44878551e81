import { useTranslation } from 'react-i18next';

import { DaysAbsent } from '@/components/DaysAbsent';
import { Flag } from '@/components/Flag';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { toTripDates, type ReviewedRow } from '@/domain/import';
import { countDaysAbsent } from '@/domain/presence';
import { useTripText } from '@/hooks/useTripText';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';

import { useRowText } from './useRowText';

const ICON_BY_STATUS = {
  problem: { name: 'alert-outline', color: 'warning', backgroundColor: 'warningContainer' },
  duplicate: { name: 'content-duplicate' },
  beforeStatus: { name: 'history' },
  skipped: { name: 'minus' },
  heading: { name: 'format-title' },
} as const;

interface ReviewRowProps {
  reviewedRow: ReviewedRow;
  defaultDestination: string;
  onPress: () => void;
}

export function ReviewRow({ reviewedRow, defaultDestination, onPress }: ReviewRowProps) {
  const { t } = useTranslation();
  const { formatRowTitle, describeRowProblem } = useRowText();
  const { formatDestination } = useTripText();
  const today = useAppSelector(selectToday);
  const { row, status } = reviewedRow;
  const { rowNumber } = row;
  const destination = row.destination ?? defaultDestination;
  const isNew = status === 'new';
  const detail = isNew ? formatDestination({ destination }) : describeRowProblem(reviewedRow);

  return (
    <ListRow
      leading={
        isNew ? (
          <Flag countryCode={destination} />
        ) : (
          <IconCircle size={36} {...ICON_BY_STATUS[status]} />
        )
      }
      title={formatRowTitle(row)}
      subtitle={
        detail === undefined
          ? t('importReview.row', { rowNumber })
          : t('importReview.rowDetail', { rowNumber, detail })
      }
      trailing={isNew ? <DaysAbsent count={countDaysAbsent(toTripDates(row), today)} /> : undefined}
      onPress={onPress}
    />
  );
}

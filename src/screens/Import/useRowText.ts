import { useTranslation } from 'react-i18next';

import { toTripDates, type ImportRow, type ReviewedRow } from '@/domain/import';
import { useFormatter } from '@/hooks/useFormatter';
import { useProblemText } from '@/hooks/useProblemText';
import { useTripText } from '@/hooks/useTripText';

const MAX_EXCERPT_LENGTH = 80;

export function truncateText(text: string, maxLength = MAX_EXCERPT_LENGTH): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

export function useRowText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatTripDates } = useTripText();
  const { describeProblem } = useProblemText();

  function formatRowTitle(row: ImportRow): string {
    const { departureDate, returnDate } = row;
    if (departureDate && (returnDate || row.isOpen)) return formatTripDates(toTripDates(row));
    if (departureDate) return t('importReview.left', { date: formatDate(departureDate) });
    if (returnDate) return t('importReview.back', { date: formatDate(returnDate) });
    return truncateText(row.sourceText);
  }

  function describeRowProblem(reviewedRow: ReviewedRow): string | undefined {
    const { rowProblem, tripProblem, overlappingRow } = reviewedRow;
    if (rowProblem) {
      const value = truncateText(rowProblem.value ?? '');
      return t(`importReview.problems.${rowProblem.code}`, { value });
    }
    if (tripProblem) return describeProblem(tripProblem);
    if (!overlappingRow) return undefined;
    const { rowNumber } = overlappingRow;
    return t('importReview.overlapsRow', { rowNumber, dates: formatRowTitle(overlappingRow) });
  }

  return { formatRowTitle, describeRowProblem };
}

import { useMemo, useState } from 'react';

import {
  reviewImport,
  toTripDates,
  type ImportRow,
  type ReviewedRow,
  type RowDefaults,
} from '@/domain/import';
import { estimatePresence } from '@/domain/presence';
import { DEFAULT_DESTINATION } from '@/domain/records/trip';
import { useAppSelector } from '@/store/hooks';
import { selectReviewContext } from '@/store/import/selectors';
import { selectPresenceInput } from '@/store/presence/selectors';

const STATUS_ORDER = ['problem', 'new', 'duplicate', 'beforeStatus', 'skipped', 'heading'] as const;

export type ImportReview = ReturnType<typeof useImportReview>;

/** The profile's default reason is for taps. Here it would alter an exported trip that has none. */
const INITIAL_DEFAULTS: RowDefaults = { destination: DEFAULT_DESTINATION, reason: null };

/** Holds the user's corrections, and checks the rows again whenever they or the stored trips change. */
export function useImportReview(initialRows: ImportRow[]) {
  const context = useAppSelector(selectReviewContext);
  const presenceInput = useAppSelector(selectPresenceInput);
  const [rows, setRows] = useState(initialRows);
  const [defaults, setDefaults] = useState(INITIAL_DEFAULTS);

  const result = useMemo(() => {
    const reviewedRows = reviewImport(rows, context);
    const filterRows = (status: ReviewedRow['status']) =>
      reviewedRows.filter((reviewedRow) => reviewedRow.status === status);
    const newRows = filterRows('new').map(({ row }) => row);
    const trips = [...presenceInput.trips, ...newRows.map(toTripDates)];
    return {
      newRows,
      problemRows: filterRows('problem'),
      beforeStatusCount: filterRows('beforeStatus').length,
      sections: STATUS_ORDER.map((key) => ({ key, rows: filterRows(key) })).filter(
        (section) => section.rows.length > 0,
      ),
      eligibleDaysAfter: estimatePresence({ ...presenceInput, trips }).eligibleDays,
    };
  }, [rows, context, presenceInput]);

  return {
    ...result,
    defaults,
    setDefaults,
    isEdited:
      rows !== initialRows ||
      defaults.destination !== INITIAL_DEFAULTS.destination ||
      defaults.reason !== INITIAL_DEFAULTS.reason,
    updateRows: (update: (row: ImportRow, index: number) => ImportRow) => setRows(rows.map(update)),
  };
}

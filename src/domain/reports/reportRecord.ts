import { getLocalDate, type DateTime } from '../dates';
import type { Report } from '../records/report';
import type { ReportData } from './reportData';

/** Printing, sharing and saving the same figures on one day update a single record. */
export function createReportRecord(
  { range, sum }: ReportData,
  pastReports: readonly Report[],
  { id, generatedAt }: { id: string; generatedAt: DateTime },
): Report {
  const duplicate = pastReports.find(
    (report) =>
      report.rangeStart === range.startDate &&
      report.rangeEnd === range.endDate &&
      report.eligibleDays === sum.eligibleDays &&
      report.absenceDays === sum.absenceDays &&
      getLocalDate(report.generatedAt) === getLocalDate(generatedAt),
  );
  return {
    id: duplicate?.id ?? id,
    rangeStart: range.startDate,
    rangeEnd: range.endDate,
    eligibleDays: sum.eligibleDays,
    absenceDays: sum.absenceDays,
    generatedAt,
    documentId: duplicate?.documentId ?? null,
  };
}

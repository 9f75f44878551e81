import type { TFunction } from 'i18next';

import { getCountryName } from '../countries';
import { getLocalDate, getLocalTime, getUtcOffset } from '../dates';
import type { ReportAbsence, ReportCrossing, ReportData } from './reportData';
import type { Table, TableRow } from './tableLayout';

// A catalog lookup costs more than the rest of a row, so each table reads its labels once.

const COORDINATE_DECIMAL_COUNT = 5;

export function createAbsenceTable(report: ReportData, t: TFunction, language: string): Table {
  const reasons = t('trips.reasons', { returnObjects: true });
  const noReason = t('trips.noReason');

  function createRow({ trip, daysInRange, totalDays }: ReportAbsence, index: number): TableRow {
    const details: string[] = [];
    if (daysInRange < totalDays)
      details.push(t('reportPdf.absences.partial', { count: totalDays }));
    if (trip.note !== '') details.push(trip.note);
    const cells = [
      String(index + 1),
      getLocalDate(trip.departureAt),
      trip.returnAt === null ? t('reportPdf.absences.ongoing') : getLocalDate(trip.returnAt),
      getCountryName(trip.destination, language),
      trip.reason === null ? noReason : reasons[trip.reason],
      String(daysInRange),
    ];
    return { cells, details };
  }

  const totalDays = t('common.number', { value: report.sum.absenceDays });
  return {
    heading: t('reportPdf.absences.heading'),
    isNumbered: true,
    columns: [
      { title: t('reportPdf.absences.number'), width: 50 },
      { title: t('reportPdf.absences.departure'), width: 90 },
      { title: t('reportPdf.absences.return'), width: 90 },
      { title: t('trips.destination'), width: 175 },
      { title: t('trips.reason'), width: 180 },
      { title: t('reportPdf.absences.days'), width: 90, isNumeric: true },
    ],
    rows: [
      ...report.absences.map(createRow),
      { cells: [t('reportPdf.absences.total'), '', '', '', '', totalDays], isSum: true },
    ],
  };
}

export function createCrossingTable(report: ReportData, t: TFunction): Table {
  const directions = t('crossing.direction', { returnObjects: true });
  const unknownTime = t('reportPdf.crossings.unknownTime');
  const enteredByHand = t('trips.method.MANUAL');
  const noLocation = t('crossing.source.NONE');

  /** Only a tap records the offset of the place where the crossing happened. */
  function describeTime({ occurredAt, isTimeKnown, tap }: ReportCrossing): string {
    if (!isTimeKnown) return unknownTime;
    return getLocalTime(occurredAt) + (tap ? ` (UTC${getUtcOffset(occurredAt)})` : '');
  }

  function describeLocation({ tap }: ReportCrossing): string {
    if (!tap) return enteredByHand;
    if (tap.latitude === null || tap.longitude === null) return noLocation;
    const coordinates = [tap.latitude, tap.longitude];
    return coordinates.map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ');
  }

  return {
    heading: t('reportPdf.crossings.heading'),
    columns: [
      { title: t('reportPdf.crossings.tripNumber'), width: 50 },
      { title: t('reportPdf.crossings.date'), width: 90 },
      { title: t('crossing.localTime'), width: 135 },
      { title: t('reportPdf.crossings.direction'), width: 145 },
      { title: t('crossing.location'), width: 160 },
      { title: t('reportPdf.crossings.accuracy'), width: 95, isNumeric: true },
    ],
    rows: report.crossings.map((crossing) => ({
      cells: [
        String(crossing.absenceIndex + 1),
        getLocalDate(crossing.occurredAt),
        describeTime(crossing),
        directions[crossing.direction],
        describeLocation(crossing),
        crossing.tap?.accuracyM?.toFixed(0) ?? '',
      ],
    })),
  };
}

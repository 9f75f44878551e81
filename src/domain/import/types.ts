import type { LocalDate } from '../dates';
import type { TripReason } from '../records/trip';

/** How to read a numeric date that does not start with a four-digit year. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** A trip as the text gives it. It can be incomplete. */
export interface ImportRow {
  /** The 1-based spreadsheet row or text line, or the number that an I-94 row carries. */
  rowNumber: number;
  sourceText: string;
  /** Set if the row was not read as a trip. */
  kind?: 'heading' | 'duplicateRow' | 'unreadableRow';
  departureDate: LocalDate | null;
  returnDate: LocalDate | null;
  /** `HH:mm:ss`, followed by the UTC offset if the text gives one. */
  departureTime: string | null;
  returnTime: string | null;
  /** Null if the text gives none or it is unknown. */
  destination: string | null;
  reason: TripReason | null;
  note: string;
  /** The text of a cell that is filled in but was not recognised. */
  unknownDate?: string;
  unknownDestination?: string;
  unknownReason?: string;
  /** A date with a UTC time that can be on the previous date in Canada. */
  utcDate?: string;
  /** The user confirmed that the trip has no return yet. */
  isOpen?: boolean;
  isSkipped?: boolean;
}

export interface RowProblem {
  code:
    | 'duplicateRow'
    | 'unreadableRow'
    | 'unknownDate'
    | 'utcDate'
    | 'missingDeparture'
    | 'missingReturn'
    | 'returnBeforeDeparture'
    | 'unknownDestination'
    | 'unknownReason'
    | 'noteTooLong';
  /** The text of the cell, for `utcDate` and the `unknown` codes. */
  value?: string;
}

export interface DateOrderChoice {
  dateOrder: DateOrder;
  /** The question's `exampleText` in this order, or null if that is not a real date. */
  exampleDate: LocalDate | null;
  daysAbsent: number;
}

export interface DateOrderQuestion {
  code: 'ambiguousDateOrder' | 'mixedDateOrder';
  exampleText: string;
  choices: DateOrderChoice[];
}

/** Why no row of the text can be used. */
export interface FileProblem {
  code:
    | 'tooLarge'
    | 'tooManyRows'
    | 'lineTooLong'
    | 'notText'
    | 'noDates'
    | 'unclearColumns'
    | 'reversedColumns'
    | 'unusedDateColumn'
    | 'travelLegs'
    | 'staysInCanada'
    | 'crossingLog'
    | 'unclosedQuote'
    | 'misalignedI94';
  /** The first row with `lineTooLong`, `unclosedQuote` or `unusedDateColumn`. */
  rowNumber?: number;
  /** The header of the `unusedDateColumn`. */
  header?: string;
}

/** A date as written, with its value in each order: null where that is not a real date. */
export interface WrittenDate extends Record<DateOrder, LocalDate | null> {
  text: string;
  /** True if all three parts have at most two digits, so that the year could come first. */
  hasShortYear: boolean;
  /** As `parseTime` returns it. Any zero offset is `Z`. */
  time: string | null;
}

/** Text whose layout is known, and whose date order is not yet. */
export interface HistorySource {
  format: 'I94' | 'TABLE';
  dates: WrittenDate[];
  createRows(dateOrder: DateOrder): ImportRow[];
  /** Returns a problem of the layout that shows only once the dates have values. */
  checkLayout?(dateOrder: DateOrder): FileProblem | undefined;
}

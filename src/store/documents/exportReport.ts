import type { PrintableHtml } from '@/domain/documents/printableHtml';
import type { ReportData } from '@/domain/reports/reportData';
import { createReportRecord } from '@/domain/reports/reportRecord';

import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../types';
import { handleFileError, type FileFailure } from './fileFailure';
import { getAccountPaths } from './paths';
import { selectReports } from './selectors';

/**
 * Prints `source` to a temporary PDF and passes it to `send`. The file is kept until the next
 * report or start, because the print dialog can still be reading it. Resolves to null on success.
 */
export function sendReportPdf(
  source: PrintableHtml,
  send: (uri: string) => Promise<void>,
): AppThunk<Promise<FileFailure | null>> {
  return async (_dispatch, _getState, { services, userId }) => {
    const { files, printer } = services;
    const uri = files.getUri(`${getAccountPaths(userId).temporaryDirectory}/report.pdf`);
    try {
      await files.move(await printer.createPdf(source), uri);
      await send(uri);
      return null;
    } catch (error) {
      return handleFileError(error, services);
    }
  };
}

/** Adds `report` to the past reports. `documentId` is its PDF in Documents, if it was saved. */
export function recordReport(report: ReportData, documentId?: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services: { clock, idGenerator } }) => {
    const record = createReportRecord(report, selectReports(getState()), {
      id: idGenerator.createId(),
      generatedAt: clock.getLocalNow(),
    });
    const reports = [{ ...record, documentId: documentId ?? record.documentId }];
    return dispatch(saveRecords({ upsert: { reports } }));
  };
}

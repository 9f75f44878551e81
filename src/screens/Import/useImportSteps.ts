import { useState } from 'react';

import {
  decodeText,
  MAX_BYTE_COUNT,
  parseTravelHistory,
  type DateOrder,
  type DateOrderQuestion,
  type FileProblem,
  type TravelHistory,
} from '@/domain/import';
import type { Trip } from '@/domain/records/trip';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/store/hooks';
import { importTrips } from '@/store/import/importTrips';

export interface SourceError extends Omit<FileProblem, 'code'> {
  code: FileProblem['code'] | 'emptyClipboard' | 'readFailed';
}

type ImportStep =
  | { name: 'SOURCE'; error?: SourceError }
  | { name: 'READING' | 'SAVING' | 'SAVED' }
  | { name: 'DATE_ORDER'; text: string; question: DateOrderQuestion }
  | { name: 'REVIEW'; history: TravelHistory };

function createErrorStep(code: SourceError['code']): ImportStep {
  return { name: 'SOURCE', error: { code } };
}

function parseText(text: string, dateOrder?: DateOrder): ImportStep {
  const history = parseTravelHistory(text, { dateOrder });
  const [problem] = history.problems;
  if (!problem || 'row' in problem) return { name: 'REVIEW', history };
  return 'choices' in problem
    ? { name: 'DATE_ORDER', text, question: problem }
    : { name: 'SOURCE', error: problem };
}

/** Takes text from a file, the clipboard or the field through the review to the save. */
export function useImportSteps() {
  const { clipboard, textFilePicker } = useServices();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({ name: 'SOURCE' });

  async function parseFile(): Promise<ImportStep> {
    const file = await textFilePicker.pickFile(MAX_BYTE_COUNT);
    if (file === 'CANCELLED') return { name: 'SOURCE' };
    if (file === 'TOO_LARGE') return createErrorStep('tooLarge');
    const text = decodeText(file);
    return text === null ? createErrorStep('notText') : parseText(text);
  }

  async function parseClipboard(): Promise<ImportStep> {
    const text = await clipboard.readText();
    return text.trim() === '' ? createErrorStep('emptyClipboard') : parseText(text);
  }

  function startReading(getNextStep: () => Promise<ImportStep>) {
    setStep({ name: 'READING' });
    getNextStep().then(setStep, () => setStep(createErrorStep('readFailed')));
  }

  function saveTrips(trips: Trip[]) {
    setStep({ name: 'SAVING' });
    // After a failed write the trips stay in memory, and the next step shows the write error.
    void dispatch(importTrips(trips)).then(() => setStep({ name: 'SAVED' }));
  }

  return {
    step,
    saveTrips,
    readFile: () => startReading(parseFile),
    readClipboard: () => startReading(parseClipboard),
    readText: (text: string, dateOrder?: DateOrder) =>
      startReading(async () => parseText(text, dateOrder)),
    returnToSource: () => setStep({ name: 'SOURCE' }),
  };
}

import { useState } from 'react';

import type { FieldProblem } from '@/domain/fieldProblem';

import { useProblemText } from './useProblemText';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

/**
 * Returns the error props of a date field that has no submit button. `problem` is shown once
 * `text` has the length of a date, or the field loses focus with an incomplete one.
 */
export function useLiveDateError(text: string, problem: FieldProblem | undefined) {
  const { describeProblem } = useProblemText();
  const [textAtBlur, setTextAtBlur] = useState<string>();
  const isShown = text.length === DATE_LENGTH || (text !== '' && text === textAtBlur);

  return {
    error: problem && isShown ? describeProblem(problem) : undefined,
    onBlur: () => setTextAtBlur(text),
  };
}

import { useTranslation } from 'react-i18next';

import { getQuestions, type Question } from '@/domain/practice/questionBank';

/** Returns the question bank in the app's language. */
export function useQuestions(): Question[] {
  return getQuestions(useTranslation().i18n.language);
}

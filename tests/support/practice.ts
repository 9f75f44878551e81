import { getQuestion, getQuestions } from '@/domain/practice/questionBank';

export const QUESTIONS = getQuestions('en');

export const getWrongIndex = ({ correctIndex }) => (correctIndex + 1) % 4;

/** Returns a finished session of February `day`. `unansweredIds` are asked last. */
export function createPracticeSession({
  day = 1,
  correctIds = [],
  wrongIds = [],
  unansweredIds = [],
  ...overrides
} = {}) {
  const startedAt = `2024-02-${String(day).padStart(2, '0')}T18:00:00-05:00`;
  return {
    id: `session-${day}`,
    mode: 'RANDOM20',
    questionIds: [...correctIds, ...wrongIds, ...unansweredIds],
    chosenIndexes: [
      ...correctIds.map((id) => getQuestion(QUESTIONS, id).correctIndex),
      ...wrongIds.map((id) => getWrongIndex(getQuestion(QUESTIONS, id))),
    ],
    startedAt,
    finishedAt: startedAt,
    ...overrides,
  };
}

import { createPracticeSession, QUESTIONS } from '../../../tests/support/practice';
import {
  getAnswers,
  getLatestAnswers,
  getMissedAnswers,
  getSessionScore,
  getTopicScores,
} from './scores';

test('a score counts only the answered questions', () => {
  const session = createPracticeSession({ correctIds: [1, 2], wrongIds: [3], unansweredIds: [4] });
  expect(getSessionScore(session, QUESTIONS)).toEqual({ correct: 2, answered: 3 });
});

test('a synced record with more choices than questions scores only its questions', () => {
  const session = createPracticeSession({ correctIds: [1] });
  session.chosenIndexes.push(0, 0);
  expect(getSessionScore(session, QUESTIONS)).toEqual({ correct: 1, answered: 1 });
});

test('topic scores list only answered topics, weakest first', () => {
  const session = createPracticeSession({
    correctIds: [1, 99],
    wrongIds: [100],
    unansweredIds: [50],
  });
  expect(getTopicScores(getAnswers(session, QUESTIONS))).toEqual([
    { topic: 'REGIONS', score: { correct: 1, answered: 2 } },
    { topic: 'OATH', score: { correct: 1, answered: 1 } },
  ]);
});

test('a question is missed only if its latest answer is wrong', () => {
  const sessions = [
    createPracticeSession({ day: 1, correctIds: [1], wrongIds: [2, 3] }),
    createPracticeSession({ day: 2, correctIds: [2], wrongIds: [1], unansweredIds: [3] }),
  ];
  const missedAnswers = getMissedAnswers(getLatestAnswers(sessions, QUESTIONS));
  expect(missedAnswers.map(({ question }) => question.id)).toEqual([1, 3]);
});

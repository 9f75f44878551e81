import { createPracticeSession, QUESTIONS } from '../../../tests/support/practice';
import { getTrend } from './trend';

const halfCorrect = createPracticeSession({ correctIds: [1], wrongIds: [2] });
const allCorrect = createPracticeSession({ correctIds: [1, 2, 3] });

test('compares the last two sessions by percentage', () => {
  expect(getTrend([allCorrect, halfCorrect], QUESTIONS)).toEqual({
    percents: [100, 50],
    change: -50,
  });
});

test('keeps the last six sessions', () => {
  const sessions = [allCorrect, ...Array(6).fill(halfCorrect)];
  expect(getTrend(sessions, QUESTIONS).percents).toEqual([50, 50, 50, 50, 50, 50]);
});

test('does not count a session of missed questions', () => {
  expect(getTrend([halfCorrect, { ...allCorrect, mode: 'MISSED' }], QUESTIONS)).toBeNull();
});

test('does not count a session that was ended early', () => {
  const incompleteSession = createPracticeSession({ correctIds: [1], unansweredIds: [2] });
  expect(getTrend([halfCorrect, incompleteSession], QUESTIONS)).toBeNull();
});

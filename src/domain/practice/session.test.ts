import { createPracticeSession, QUESTIONS } from '../../../tests/support/practice';
import { practiceSessionSchema } from '../records/practiceSession';
import { addAnswer, createSession, getOptionOrder } from './session';

const now = '2024-03-01T09:41:00-05:00';
const createIds = (count) => Array.from({ length: count }, (_, index) => `session-${index}`);
const drawQuestionIds = (id, mode) =>
  createSession({ id, mode, questions: QUESTIONS, now }).questionIds;

test('a new session is a valid record', () => {
  const session = createSession({ id: 'session', mode: 'ALL', questions: QUESTIONS, now });
  expect(practiceSessionSchema.isValidSync(session, { strict: true })).toBe(true);
});

test.each([
  ['ALL', 100],
  ['RANDOM20', 20],
])('%s asks %i distinct questions', (mode, count) => {
  const questionIds = drawQuestionIds('session', mode);
  expect([questionIds.length, new Set(questionIds).size]).toEqual([count, count]);
});

test('RANDOM20 draws every question about equally often', () => {
  const drawnIds = createIds(2000).flatMap((id) => drawQuestionIds(id, 'RANDOM20'));
  const counts = QUESTIONS.map(({ id }) => drawnIds.filter((drawnId) => drawnId === id).length);
  expect(Math.min(...counts)).toBeGreaterThan(330);
  expect(Math.max(...counts)).toBeLessThan(470);
});

test('all 24 option orders occur about equally often across sessions', () => {
  const orders = createIds(4800).map((id) => getOptionOrder(id, QUESTIONS[0]).join(''));
  const counts = [...new Set(orders)].map(
    (order) => orders.filter((other) => other === order).length,
  );
  expect(counts).toHaveLength(24);
  expect(Math.min(...counts)).toBeGreaterThan(150);
  expect(Math.max(...counts)).toBeLessThan(250);
});

test('the option order differs between the questions of a session', () => {
  const orders = QUESTIONS.map((question) => getOptionOrder('session', question).join(''));
  expect(new Set(orders).size).toBeGreaterThan(20);
});

test('only the last answer finishes a session', () => {
  const session = createPracticeSession({ unansweredIds: [1, 2], finishedAt: null });
  const afterFirstAnswer = addAnswer(session, 3, now);
  const afterLastAnswer = addAnswer(afterFirstAnswer, 0, now);

  expect(afterFirstAnswer.finishedAt).toBeNull();
  expect(afterLastAnswer.finishedAt).toBe(now);
});

import type { Page } from 'playwright-core';

import { toDateTime } from '@/domain/dates';
import { getQuestion, getQuestions } from '@/domain/practice/questionBank';
import { createSession } from '@/domain/practice/session';
import type { PracticeSession } from '@/domain/records/practiceSession';

import type { Scenario, ScenarioStart } from '../scenario';
import { fillField, openTab, pressButton, scrollToText, waitForText } from '../steps';

const questions = getQuestions('en');

/** Returns a RANDOM20 session of January `day` whose first `correct` answers are correct. */
function createScenarioSession(day: number, correct: number, answered = 20): PracticeSession {
  const now = toDateTime(new Date(Date.UTC(2027, 0, day, 23, 5 * day)));
  const session = createSession({ id: `session-${day}`, mode: 'RANDOM20', questions, now });
  const chosenIndexes = session.questionIds.slice(0, answered).map((id, index) => {
    const { correctIndex, options } = getQuestion(questions, id);
    return index < correct ? correctIndex : (correctIndex + 1) % options.length;
  });
  return { ...session, chosenIndexes, finishedAt: answered === 20 ? session.startedAt : null };
}

const history = [11, 13, 12, 15, 14, 17].map((correct, index) =>
  createScenarioSession(index + 2, correct),
);
const unfinishedSession = createScenarioSession(9, 5, 6);
const nextQuestion = getQuestion(questions, unfinishedSession.questionIds[6] ?? 1);
const withHistory: ScenarioStart = { records: { sessions: history } };
const withUnfinished: ScenarioStart = { records: { sessions: [...history, unfinishedSession] } };

/** Returns steps that open Practice and press `buttonNames` in order. */
function createSteps(...buttonNames: string[]) {
  return async (page: Page) => {
    await openTab(page, 'More');
    for (const name of ['Practice', ...buttonNames]) await pressButton(page, name);
  };
}

async function chooseOption(page: Page, { isCorrect }: { isCorrect: boolean }) {
  const { options, correctIndex } = nextQuestion;
  const name = options.find((_, index) => (index === correctIndex) === isCorrect);
  await page.getByRole('radio', { name, exact: true }).click();
  await waitForText(page, nextQuestion.explanation);
}

async function searchBank(page: Page, query: string) {
  await createSteps('Browse the answers')(page);
  await fillField(page, 'Search', query);
}

export const scenarios: Scenario[] = [
  { name: 'practice-empty', steps: createSteps() },
  { name: 'practice-overview', start: withHistory, steps: createSteps() },
  {
    name: 'practice-history',
    start: withHistory,
    async steps(page) {
      await createSteps()(page);
      await scrollToText(page, 'These are unofficial');
    },
  },
  { name: 'practice-resume', start: withUnfinished, steps: createSteps() },
  { name: 'practice-replace', start: withUnfinished, steps: createSteps('All 100') },
  { name: 'practice-question', start: withUnfinished, steps: createSteps('Continue') },
  ...[true, false].map((isCorrect): Scenario => ({
    name: isCorrect ? 'practice-correct' : 'practice-wrong',
    start: withUnfinished,
    async steps(page) {
      await createSteps('Continue')(page);
      await chooseOption(page, { isCorrect });
    },
  })),
  {
    name: 'practice-write-failed',
    start: withUnfinished,
    async steps(page) {
      await createSteps('Continue')(page);
      await page.evaluate(() => (window.fakeServices.storage.shouldFailWrites = true));
      await chooseOption(page, { isCorrect: true });
    },
  },
  { name: 'practice-summary', start: withHistory, steps: createSteps('Jan 7, 2027') },
  {
    name: 'practice-summary-missed',
    start: withHistory,
    async steps(page) {
      await createSteps('Jan 7, 2027')(page);
      await scrollToText(page, 'These are unofficial');
    },
  },
  {
    name: 'practice-summary-ended-early',
    start: { records: { sessions: [createScenarioSession(9, 4, 4)] } },
    steps: createSteps('End and see score', 'End session'),
  },
  { name: 'practice-bank', steps: createSteps('Browse the answers') },
  { name: 'practice-bank-search', steps: (page) => searchBank(page, 'capital') },
  { name: 'practice-bank-no-match', steps: (page) => searchBank(page, 'volcano') },
];

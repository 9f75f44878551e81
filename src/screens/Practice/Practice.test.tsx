import { screen } from '@testing-library/react-native';

import { createPracticeSession } from '../../../tests/support/practice';
import {
  answerQuestion,
  getVisibleQuestion,
  renderPractice,
} from '../../../tests/support/practiceSteps';
import { pressButton } from '../../../tests/support/steps';

const olderSession = createPracticeSession({ day: 1, correctIds: [1], wrongIds: [2, 3, 4] });
const newerSession = createPracticeSession({ day: 2, correctIds: [2, 3, 5], wrongIds: [4] });
const unfinishedSession = createPracticeSession({
  day: 3,
  correctIds: [1],
  unansweredIds: [2, 3],
  finishedAt: null,
});

test('a new user has no history and no missed questions to practise', async () => {
  await renderPractice();

  expect(screen.getByText(/No sessions yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Missed questions/ })).toBeNull();
});

test('the full mode asks all 100 questions', async () => {
  await renderPractice();

  await pressButton(/All 100 questions/);

  expect(screen.getByText('Question 1 of 100')).toBeOnTheScreen();
});

test('history lists sessions newest first with their scores', async () => {
  await renderPractice([newerSession, olderSession]);

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /Feb \d, 2024/ });
  expect(firstRow).toHaveTextContent(/Feb 2.*3\/4/);
  expect(secondRow).toHaveTextContent(/Feb 1.*1\/4/);
});

test('the trend compares the latest score with the one before', async () => {
  await renderPractice([olderSession, newerSession]);

  expect(screen.getByText('Up 50 points from the session before.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recent scores, oldest first: 25%, 75%')).toBeOnTheScreen();
});

test('More shows the score of the last finished session', async () => {
  await renderPractice([olderSession, newerSession, unfinishedSession]);

  await pressButton('Back');

  expect(screen.getByText('Last: 3/4')).toBeOnTheScreen();
});

test('the missed mode asks only the questions last answered wrongly', async () => {
  await renderPractice([olderSession, newerSession]);

  await pressButton(/Missed questions/);

  expect(screen.getByText('Question 1 of 1')).toBeOnTheScreen();
  expect(getVisibleQuestion().id).toBe(4);
});

test('a correct answer turns a missed question into a known one', async () => {
  await renderPractice([olderSession, newerSession]);

  await pressButton(/Missed questions/);
  await answerQuestion({ isCorrect: true });
  await pressButton('Close');

  expect(screen.getByText('You know 5 of 100 answers')).toBeOnTheScreen();
  expect(screen.getByText(/get wrong will appear here/)).toBeOnTheScreen();
});

test('a session closed before its first answer is not offered again', async () => {
  await renderPractice();

  await pressButton(/Random 20/);
  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

describe('with a session in progress', () => {
  test('ending it scores the answers so far', async () => {
    await renderPractice([unfinishedSession]);

    await pressButton('End and see score');
    await pressButton('End session');

    expect(screen.getByText('100% correct')).toBeOnTheScreen();
    expect(screen.getByText('You ended this session after 1 of 3 questions.')).toBeOnTheScreen();
  });

  test('starting another moves it to history', async () => {
    await renderPractice([unfinishedSession]);

    await pressButton(/All 100 questions/);
    await pressButton('Start new');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /Feb 3, 2024/ })).toHaveTextContent(/1\/1/);
  });

  test('cancelling a new one keeps it', async () => {
    await renderPractice([unfinishedSession]);

    await pressButton(/All 100 questions/);
    await pressButton('Cancel');
    await pressButton('Continue');

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  });
});

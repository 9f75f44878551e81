import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createPracticeSession, getWrongIndex, QUESTIONS } from '../../../tests/support/practice';
import {
  answerQuestion,
  getVisibleQuestion,
  openPractice,
  renderPractice,
} from '../../../tests/support/practiceSteps';
import { advanceTime } from '../../../tests/support/renderApp';
import { chooseOption, pressButton } from '../../../tests/support/steps';

const getOptionLabels = () =>
  screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);

async function startRandomSession() {
  const app = await renderPractice();
  await pressButton(/Random 20/);
  return app;
}

describe('a question', () => {
  test('shows no explanation and cannot be skipped before a choice', async () => {
    await startRandomSession();

    expect(screen.queryByText(getVisibleQuestion().explanation)).toBeNull();
    expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
  });

  test('marks the chosen and the correct option after a wrong choice', async () => {
    await startRandomSession();

    const question = await answerQuestion({ isCorrect: false });

    expect(getOptionLabels()).toEqual(
      expect.arrayContaining([
        `${question.options[getWrongIndex(question)]}, your answer, incorrect`,
        `${question.options[question.correctIndex]}, correct answer`,
      ]),
    );
  });

  test('shows and announces the result with the explanation', async () => {
    await startRandomSession();

    const { explanation } = await answerQuestion({ isCorrect: true });

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Correct! ${explanation}`,
    );
  });

  test('ignores a second choice', async () => {
    await startRandomSession();
    await answerQuestion({ isCorrect: false });

    await chooseOption(/, correct answer$/);

    expect(screen.getByText('0/1')).toBeOnTheScreen();
  });

  test('says when the answer could not be stored, and keeps it', async () => {
    const { services } = await startRandomSession();
    services.storage.shouldFailWrites = true;

    await answerQuestion({ isCorrect: true });

    expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(screen.getByText('1/1')).toBeOnTheScreen();
  });
});

test('a session resumes after a restart at the same question and option order', async () => {
  const { restart } = await startRandomSession();
  await answerQuestion({ isCorrect: true });
  await pressButton('Next question');
  const question = getVisibleQuestion();
  const optionLabels = getOptionLabels();

  await restart();
  await openPractice();
  await pressButton('Continue');

  expect(screen.getByText('Question 2 of 20')).toBeOnTheScreen();
  expect(getVisibleQuestion()).toBe(question);
  expect(getOptionLabels()).toEqual(optionLabels);
});

test('an answer given offline reaches the server on reconnect', async () => {
  const { services, getServerRecords } = await renderPractice();
  act(() => services.network.setOnline(false));
  await pressButton(/Random 20/);
  const { correctIndex } = await answerQuestion({ isCorrect: true });
  await advanceTime(5000);
  expect(getServerRecords('sessions')).toEqual([]);

  act(() => services.network.setOnline(true));
  await advanceTime(5000);

  expect(getServerRecords('sessions')).toMatchObject([{ chosenIndexes: [correctIndex] }]);
});

describe('the summary', () => {
  async function openSummary(options) {
    await renderPractice([createPracticeSession(options)]);
    await pressButton(/Feb 1, 2024/);
  }

  test('breaks the score down by topic', async () => {
    await openSummary({ correctIds: [1, 99], wrongIds: [100] });

    expect(screen.getByLabelText('Becoming a citizen, 1 of 1 correct')).toBeOnTheScreen();
    expect(screen.getByLabelText('Canada’s regions, 1 of 2 correct')).toBeOnTheScreen();
  });

  test('lists only the missed questions, with their answers', async () => {
    await openSummary({ correctIds: [1], wrongIds: [100] });

    expect(screen.getByText('Which territory was created in 1999?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Answer: Nunavut')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTIONS[0].prompt)).toBeNull();
  });

  test('claims no pass, even for a perfect score', async () => {
    await openSummary({ correctIds: [1, 2] });

    expect(screen.getByText(/didn’t miss any questions/)).toBeOnTheScreen();
    expect(screen.queryByText(/pass/i)).toBeNull();
  });
});

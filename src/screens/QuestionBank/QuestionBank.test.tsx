import { screen } from '@testing-library/react-native';

import { QUESTIONS } from '../../../tests/support/practice';
import { renderPractice } from '../../../tests/support/practiceSteps';
import { chooseOption, fillField, pressButton } from '../../../tests/support/steps';

const [firstQuestion] = QUESTIONS;

beforeEach(async () => {
  await renderPractice();
  await pressButton(/Browse the answers/);
});

test('shows questions under their topic, with answer and explanation', () => {
  expect(screen.getByRole('heading', { name: 'Becoming a citizen' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Answer: The Sovereign')).toBeOnTheScreen();
  expect(screen.getByText(firstQuestion.explanation)).toBeOnTheScreen();
});

test('a search shows only its matches', async () => {
  await fillField('Search', 'saskatchewan capital');

  expect(screen.getByLabelText('Answer: Regina')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Answer: /)).toHaveLength(1);
});

test('a topic shows only its questions', async () => {
  await chooseOption('Economy');

  expect(screen.getByLabelText('Answer: Services')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Answer: /)).toHaveLength(3);
});

test('filters without a match can be cleared in one tap', async () => {
  await chooseOption('Economy');
  await fillField('Search', 'Regina');
  expect(screen.getByText('No questions found')).toBeOnTheScreen();

  await pressButton('Show all questions');

  expect(screen.getByText(firstQuestion.prompt)).toBeOnTheScreen();
});

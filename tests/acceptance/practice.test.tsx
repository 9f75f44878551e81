import { screen } from '@testing-library/react-native';

import { answerQuestion, renderPractice } from '../support/practiceSteps';
import { pressButton } from '../support/steps';

const TIMEOUT_MS = 120_000;

test(
  'check 12: a 20-question session ends with its score and appears in history',
  async () => {
    await renderPractice();
    await pressButton(/Random 20/);

    for (let position = 1; position <= 20; position++) {
      expect(screen.getByText(`Question ${position} of 20`)).toBeOnTheScreen();
      await answerQuestion({ isCorrect: position <= 17 });
      await pressButton(position < 20 ? 'Next question' : 'See your score');
    }

    expect(screen.getByRole('heading', { name: 'Your score' })).toBeOnTheScreen();
    expect(screen.getByText('17/20')).toBeOnTheScreen();

    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Mar 1, 2024/ })).toHaveTextContent(
      /^Random 20.*17\/20/,
    );
  },
  TIMEOUT_MS,
);

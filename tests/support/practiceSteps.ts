import { screen } from '@testing-library/react-native';

import { createProfile } from './factories';
import { getWrongIndex, QUESTIONS } from './practice';
import { renderApp } from './renderApp';
import { chooseOption, openTab, pressButton } from './steps';

export async function openPractice() {
  await openTab('More');
  await pressButton(/Practice/);
}

/** Renders the app with `sessions` in its history and opens Practice. */
export async function renderPractice(sessions = []) {
  const app = await renderApp({ records: { profile: [createProfile()], sessions } });
  await openPractice();
  return app;
}

export function getVisibleQuestion() {
  const prompts = screen.getAllByRole('heading').map((heading) => heading.props.children);
  return QUESTIONS.find(({ prompt }) => prompts.includes(prompt));
}

/** Answers the visible question and returns it. */
export async function answerQuestion({ isCorrect }) {
  const question = getVisibleQuestion();
  await chooseOption(question.options[isCorrect ? question.correctIndex : getWrongIndex(question)]);
  return question;
}

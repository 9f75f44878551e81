import * as QuickActions from 'expo-quick-actions';

import { createAppShortcuts } from './appShortcuts';

const mockStoredValues = new Map();
let mockLaunchAction;

jest.mock('expo-quick-actions', () => ({
  __esModule: true,
  get initial() {
    return mockLaunchAction;
  },
  addListener: jest.fn(),
  setItems: jest.fn(async () => {}),
}));
jest.mock('./keyValueStorage', () => ({
  asyncStorage: {
    getItem: async (key) => mockStoredValues.get(key) ?? null,
    setItem: async (key, value) => void mockStoredValues.set(key, value),
  },
}));

const createAction = (offeredAt) => ({ params: { direction: 'EXIT_CANADA', offeredAt } });

const emitAction = (action) => QuickActions.addListener.mock.lastCall[0](action);

/** Starts a new process, launched by the shortcut offered at `offeredAt` if it is given. */
function launchApp(offeredAt) {
  mockLaunchAction = offeredAt && createAction(offeredAt);
  return createAppShortcuts();
}

async function collectUses(appShortcuts) {
  const uses = [];
  appShortcuts.subscribe((use) => uses.push(use));
  await new Promise(setImmediate);
  return uses;
}

function advanceClock(durationMs) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

beforeEach(() => {
  mockStoredValues.clear();
  advanceClock(0);
});

test('only the first subscriber gets the launch', async () => {
  const appShortcuts = launchApp('1');
  expect(await collectUses(appShortcuts)).toEqual(['EXIT_CANADA']);
  expect(await collectUses(appShortcuts)).toEqual([]);
});

test('a repeated launch intent is ignored, and a new one is not', async () => {
  await collectUses(launchApp('1'));
  expect(await collectUses(launchApp('1'))).toEqual([]);
  expect(await collectUses(launchApp('2'))).toEqual(['EXIT_CANADA']);
});

test('a launch that waits over a minute for a subscriber is reported as expired', async () => {
  const appShortcuts = launchApp('1');
  advanceClock(61_000);
  expect(await collectUses(appShortcuts)).toEqual(['EXPIRED']);
});

test('a use in an old process without screens waits for the next subscriber', async () => {
  const appShortcuts = launchApp();
  advanceClock(3_600_000);
  emitAction(createAction('1'));
  expect(await collectUses(appShortcuts)).toEqual(['EXIT_CANADA']);
});

test('two real uses of the same direction are both reported', async () => {
  const appShortcuts = launchApp();
  await appShortcuts.setShortcut({ direction: 'EXIT_CANADA', title: 'USA Entry' });
  const uses = await collectUses(appShortcuts);
  for (let count = 0; count < 2; count++) {
    advanceClock(1000);
    emitAction(QuickActions.setItems.mock.lastCall[0][0]);
    await new Promise(setImmediate);
  }
  expect(uses).toEqual(['EXIT_CANADA', 'EXIT_CANADA']);
});

const mockStoredValues = new Map();
let mockLaunchAction;

jest.mock('expo-quick-actions', () => ({
  initial: mockLaunchAction,
  addListener: () => ({ remove() {} }),
}));
jest.mock('./keyValueStorage', () => ({
  asyncStorage: {
    getItem: async (key) => mockStoredValues.get(key) ?? null,
    setItem: async (key, value) => void mockStoredValues.set(key, value),
  },
}));

/** Loads the module as a new process would, launched by the shortcut offered at `offeredAt`. */
function launchApp(offeredAt) {
  jest.resetModules();
  mockLaunchAction = { id: 'crossing', params: { direction: 'EXIT_CANADA', offeredAt } };
  return jest.requireActual('./appShortcuts').deviceAppShortcuts;
}

async function collectDirections(appShortcuts) {
  const directions = [];
  appShortcuts.subscribe((direction) => directions.push(direction));
  await new Promise(setImmediate);
  return directions;
}

afterEach(() => {
  mockStoredValues.clear();
  jest.restoreAllMocks();
});

test('only the first subscriber gets the launch', async () => {
  const appShortcuts = launchApp('1');
  expect(await collectDirections(appShortcuts)).toEqual(['EXIT_CANADA']);
  expect(await collectDirections(appShortcuts)).toEqual([]);
});

test('a repeated launch intent is ignored, and a new one is not', async () => {
  await collectDirections(launchApp('1'));
  expect(await collectDirections(launchApp('1'))).toEqual([]);
  expect(await collectDirections(launchApp('2'))).toEqual(['EXIT_CANADA']);
});

test('a launch expires while it waits for a subscriber', async () => {
  const appShortcuts = launchApp('1');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
  expect(await collectDirections(appShortcuts)).toEqual([]);
});

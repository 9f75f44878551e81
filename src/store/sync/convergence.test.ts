import { createMemoryRemoteDatabase } from '../../../dev/fakes/memoryRemoteDatabase';
import { closePhones, USER_ID } from '../../../tests/support/phone';
import { expectConvergence, simulateTwoPhones } from '../../../tests/support/syncSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const LONGER_THAN_ANY_BACKOFF_MS = 600_000;

function createMemoryBackend() {
  const { server } = createMemoryRemoteDatabase();
  return {
    faults: ['UNRESPONSIVE', 'FAILING'],
    connect: () => createMemoryRemoteDatabase(server),
    setFault: (database, fault) => database.setMode(fault ?? 'CONNECTED'),
    passTime: (random) => jest.advanceTimersByTimeAsync(random() < 0.5 ? 0 : random() * 40_000),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  // Removes the backoff jitter, so that a seed always gives the same run.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(closePhones);

test.each(SEEDS)('two phones converge with nothing lost (seed %i)', async (seed) => {
  const backend = createMemoryBackend();

  const result = await simulateTwoPhones({ seed, stepCount: 120, userId: USER_ID, backend });
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);

  expectConvergence(result);
});

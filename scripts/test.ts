import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { EMULATOR_PORTS } from '../dev/emulators';
import { checkEmulatorPrerequisites, startEmulatorSuite } from './lib/emulatorSuite';
import { findBusyPorts } from './lib/ports';

const DEFAULT_TIME_ZONE = 'America/Toronto';
const EXTRA_TIME_ZONES = ['America/Vancouver', 'America/St_Johns', 'Asia/Kolkata'];
const PRESENCE_TESTS = ['src/domain/presence', '--selectProjects=unit'];

async function runJest(jestArguments: string[], timeZone: string): Promise<boolean> {
  console.log(`\nRunning tests with TZ=${timeZone}`);
  const jest = spawn('jest', jestArguments, {
    stdio: 'inherit',
    env: { ...process.env, TZ: timeZone },
  });
  await once(jest, 'exit');
  return jest.exitCode === 0;
}

/** Returns null when the emulators already run, as they do during `npm run dev`. */
async function startEmulatorsIfNeeded() {
  if ((await findBusyPorts(EMULATOR_PORTS)).length === EMULATOR_PORTS.length) {
    console.log('Using the emulators that are already running.');
    return null;
  }
  await checkEmulatorPrerequisites();
  console.log('Starting the Firebase emulators...');
  return startEmulatorSuite();
}

async function runTests(jestArguments: string[]): Promise<boolean> {
  const suite = await startEmulatorsIfNeeded();
  const hasPassed = await runJest(jestArguments, DEFAULT_TIME_ZONE);
  await suite?.stop();
  if (!hasPassed || jestArguments.length > 0) return hasPassed;

  for (const timeZone of EXTRA_TIME_ZONES) {
    if (!(await runJest(PRESENCE_TESTS, timeZone))) return false;
  }
  return true;
}

void runTests(process.argv.slice(2)).then((hasPassed) => process.exit(hasPassed ? 0 : 1));

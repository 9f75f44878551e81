import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

import which from 'which';

import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulators';
import { exitWithMessage } from './exitWithMessage';
import { requireFreePorts } from './ports';

export const EMULATOR_LOG_PATH = 'emulators.log';

interface EmulatorSuite {
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export async function checkEmulatorPrerequisites(): Promise<void> {
  if (!which.sync('firebase', { nothrow: true })) {
    exitWithMessage('The Firebase CLI is missing. Run: npm install --global firebase-tools@14');
  }
  // macOS has a `java` executable even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    exitWithMessage('Java is missing. The Firestore emulator needs version 17 or later.');
  }
  await requireFreePorts(EMULATOR_PORTS);
}

/** Builds the functions and starts the emulators. `cliArguments` go to `emulators:start`. */
export async function startEmulatorSuite(cliArguments: string[] = []): Promise<EmulatorSuite> {
  const build = spawnSync('npm', ['run', 'build', '--silent', '-w', 'functions'], {
    stdio: 'inherit',
  });
  if (build.status !== 0) exitWithMessage('The build of functions/ failed.');

  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...cliArguments,
    ],
    {
      // A second SIGINT makes the CLI skip its clean-up, so it must not also receive the terminal's.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
    },
  );
  const log = createWriteStream(EMULATOR_LOG_PATH);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const exited = once(child, 'exit');
  const isReady = new Promise<boolean>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve(true);
    });
    void exited.then(() => resolve(false));
  });

  const sendInterruptSignal = () => child.killed || child.kill('SIGINT');
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.on(event, sendInterruptSignal);

  if (!(await isReady)) {
    exitWithMessage(`The emulators stopped before they were ready. See ${EMULATOR_LOG_PATH}.`);
  }
  return {
    exited,
    async stop() {
      sendInterruptSignal();
      await exited;
    },
  };
}

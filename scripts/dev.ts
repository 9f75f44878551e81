import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { EMULATOR_PORTS } from '../dev/emulators';
import { seedEmulators } from '../dev/seed/seedEmulators';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../dev/seed/testAccounts';
import firebaseConfig from '../firebase.json';
import {
  checkEmulatorPrerequisites,
  EMULATOR_LOG_PATH,
  startEmulatorSuite,
} from './lib/emulatorSuite';
import { requireFreePorts } from './lib/ports';
import { startMetro } from './lib/startMetro';

const METRO_PORT = 8081;
const DATA_DIRECTORY = '.firebase/emulator-data';
const LAN_CONFIG_PATH = 'firebase.lan.json';

/** The Firebase CLI takes the emulators' host from its config file only. */
function writeLanConfig(): string {
  const config = structuredClone(firebaseConfig);
  const { auth, firestore, functions } = config.emulators;
  for (const emulator of [auth, firestore, functions]) emulator.host = '0.0.0.0';
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

/** Returns false when adb is missing or does not have exactly one device. */
function forwardAndroidPorts(): boolean {
  return [METRO_PORT, ...EMULATOR_PORTS].every(
    (port) => spawnSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]).status === 0,
  );
}

function getPhoneInstructions(isLan: boolean): string {
  if (isLan) return 'Scan the QR code below. Anyone on this network can reach the emulators.';
  const android = forwardAndroidPorts()
    ? 'Press a to open it on Android.'
    : 'For Android, connect one device over adb and start again.';
  return `${android}
                   Press i for the iOS Simulator.
                   Over Wi-Fi: npm run dev -- --lan`;
}

function printInstructions(isLan: boolean) {
  const logins = Object.values(TEST_ACCOUNTS).map(
    ({ email, description }) => `    ${email.padEnd(24)}${description}`,
  );
  console.log(`
  Browser preview  http://localhost:${METRO_PORT}
  Phone            Install a development build first (docs/development.md).
                   ${getPhoneInstructions(isLan)}
  Emulator log     ${EMULATOR_LOG_PATH}, which includes password reset links

  Test logins, with the password ${TEST_PASSWORD}
${logins.join('\n')}

  Ctrl-C stops everything.
`);
}

async function runDevEnvironment() {
  const { lan: isLan } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  }).values;
  await checkEmulatorPrerequisites();
  await requireFreePorts([METRO_PORT]);

  console.log('Starting the Firebase emulators...');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const suite = await startEmulatorSuite([
    `--config=${isLan ? writeLanConfig() : 'firebase.json'}`,
    `--import=${DATA_DIRECTORY}`,
    '--export-on-exit',
  ]);
  // Ctrl-C can stop the emulators at any step below. Exiting also stops Metro.
  void suite.exited.then(() => process.exit());

  try {
    console.log('Creating the test logins...');
    await seedEmulators();
    printInstructions(isLan);
    const metro = startMetro(METRO_PORT, isLan, 'inherit');
    await once(metro, 'exit');
    process.exitCode = metro.exitCode ?? 0;
  } catch (error) {
    console.error(String(error));
    process.exitCode = 1;
  }
  console.log('Stopping the emulators...');
  await suite.stop();
}

void runDevEnvironment();

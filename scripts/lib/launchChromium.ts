import { chromium, type Browser } from 'playwright-core';
import which from 'which';

import { exitWithMessage } from './exitWithMessage';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser at `CHROMIUM_PATH`, or the first of `EXECUTABLE_NAMES` on `PATH`. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
    exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

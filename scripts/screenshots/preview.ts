import { setTimeout as sleep } from 'node:timers/promises';

import { exitWithMessage } from '../lib/exitWithMessage';
import { findFreePort } from '../lib/ports';
import { startMetro } from '../lib/startMetro';

export interface Preview {
  url: string;
  bundleUrl: string;
  bundle: string;
}

/** Starts Metro on a free port and returns its URL. It stops when this process exits. */
export async function startPreviewServer(): Promise<string> {
  const port = await findFreePort();
  const metro = startMetro(port, false, ['ignore', 'ignore', 'inherit']);
  const url = `http://127.0.0.1:${port}`;
  while (metro.exitCode === null) {
    if (
      await fetch(`${url}/status`).then(
        ({ ok }) => ok,
        () => false,
      )
    )
      return url;
    await sleep(500);
  }
  return exitWithMessage(`Metro exited with code ${metro.exitCode}.`);
}

/** Downloads the bundle once, so that edits to the source do not affect a run in progress. */
export async function loadPreview(url: string): Promise<Preview> {
  const page = await fetch(url).catch(() => exitWithMessage(`No server answers at ${url}.`));
  const bundlePath =
    /<script src="([^"]+)"/.exec(await page.text())?.[1] ??
    exitWithMessage(`${url} is not the browser preview.`);
  const bundleUrl = new URL(bundlePath, url).href;

  const response = await fetch(bundleUrl);
  const bundle = await response.text();
  if (!response.ok) exitWithMessage(`The preview does not compile: ${bundle.slice(0, 2000)}`);
  return { url, bundleUrl, bundle };
}

import type { Browser, Page } from 'playwright-core';

import { SCENARIO_TIME_ZONE, type Scenario } from '../../dev/screenshots/scenario';
import { applyFontScale } from './applyFontScale';
import type { Device, Options } from './options';
import type { Preview } from './preview';

export const OUTPUT_DIRECTORY = 'screenshots';

const LARGE_FONT_SCALE = 2;
const STEP_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 90_000;
/** Longer than the app's transitions, which run on timers that Playwright cannot fast-forward. */
const TRANSITION_MS = 450;

export interface CaptureContext {
  browser: Browser;
  preview: Preview;
  options: Options;
}

async function openPage({ browser, preview }: CaptureContext, device: Device) {
  const page = await browser.newPage({
    viewport: { width: device.width, height: device.height },
    deviceScaleFactor: 2,
    hasTouch: true,
    timezoneId: SCENARIO_TIME_ZONE,
    locale: 'en-CA',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.route(
    (url) => url.href === preview.bundleUrl,
    (route) =>
      route.fulfill({ contentType: 'text/javascript; charset=utf-8', body: preview.bundle }),
  );
  // An unconnected socket keeps Fast Refresh from reloading the page.
  await page.routeWebSocket(/./, () => {});
  return page;
}

/** Runs in the page, after the steps, because they find controls by their English names. */
function switchToFrench(): void {
  window.fakeServices.appShell.languageCodes = ['fr'];
  document.dispatchEvent(new Event('visibilitychange'));
}

async function runScenario(page: Page, scenario: Scenario, { preview, options }: CaptureContext) {
  const start = { fontScale: options.isLargeText ? LARGE_FONT_SCALE : 1, ...scenario.start };
  await page.addInitScript(`window.scenarioStart = ${JSON.stringify(start)};`);
  await page.goto(preview.url, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => window.fakeServices);
  await scenario.steps(page);
  // A phone has no pointer, so no control may keep its hover style.
  await page.mouse.move(-1, -1);
  if (options.isFrench) await page.evaluate(switchToFrench);
  if (options.isLargeText) {
    await page.waitForTimeout(TRANSITION_MS);
    await page.evaluate(applyFontScale, LARGE_FONT_SCALE);
  }
}

/** Writes one image per theme. After a failed step, the images show where the scenario stopped. */
export async function captureScenario(scenario: Scenario, device: Device, context: CaptureContext) {
  const { themes, fileSuffix } = context.options;
  const page = await openPage(context, device);
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  await page.emulateMedia({ colorScheme: themes[0] });
  await runScenario(page, scenario, context).catch((error) => errors.push(String(error)));

  const imagePaths: string[] = [];
  for (const theme of themes) {
    const path = `${OUTPUT_DIRECTORY}/${scenario.name}-${theme}-${device.width}${fileSuffix}.png`;
    await page.emulateMedia({ colorScheme: theme });
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path });
    imagePaths.push(path);
  }
  await page.close();
  return { imagePaths, errors };
}

import type { Scenario } from '../dev/screenshots/scenario';
import { exitWithMessage } from './lib/exitWithMessage';
import { launchChromium } from './lib/launchChromium';
import {
  captureScenario,
  OUTPUT_DIRECTORY,
  type CaptureContext,
} from './screenshots/captureScenario';
import { loadFeatures } from './screenshots/loadFeatures';
import { parseOptions } from './screenshots/options';
import { loadPreview, startPreviewServer } from './screenshots/preview';
import { writeContactSheets } from './screenshots/writeContactSheets';

async function captureFeature(name: string, scenarios: Scenario[], context: CaptureContext) {
  const { devices, fileSuffix } = context.options;
  for (const device of devices) {
    const featureImagePaths: string[] = [];
    for (const scenario of scenarios) {
      const { imagePaths, errors } = await captureScenario(scenario, device, context);
      featureImagePaths.push(...imagePaths);
      console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${scenario.name} ${device.width}`);
      for (const error of new Set(errors)) console.error(error.slice(0, 1000));
      if (errors.length > 0) process.exitCode = 1;
    }
    const pathPrefix = `${OUTPUT_DIRECTORY}/sheets/${name}-${device.width}${fileSuffix}`;
    const sheetPaths = await writeContactSheets(context.browser, featureImagePaths, pathPrefix);
    console.log(`sheet  ${sheetPaths.join(' ')}`);
  }
}

async function captureScreenshots() {
  const options = parseOptions();
  const features = await loadFeatures(options);
  if (features.length === 0) exitWithMessage('No scenario matches --feature and --name.');

  const browser = await launchChromium();
  const preview = await loadPreview(options.url ?? (await startPreviewServer()));
  for (const { name, scenarios } of features) {
    await captureFeature(name, scenarios, { browser, preview, options });
  }
  await browser.close();
  process.exit();
}

void captureScreenshots();

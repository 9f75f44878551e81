import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Scenario } from '../../dev/screenshots/scenario';
import type { Options } from './options';

const SCENARIO_DIRECTORY = 'dev/screenshots/scenarios';

/** Loads the scenario files, keeping the features and scenarios that `options` selects. */
export async function loadFeatures({ features, nameParts }: Options) {
  const featureNames = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.basename(fileName, '.ts'))
    .filter((name) => !features || features.includes(name));

  const loadedFeatures = await Promise.all(
    featureNames.map(async (name) => {
      const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, `${name}.ts`));
      const { scenarios } = (await import(fileUrl.href)) as { scenarios: Scenario[] };
      return {
        name,
        scenarios: scenarios.filter(
          (scenario) => !nameParts || nameParts.some((part) => scenario.name.includes(part)),
        ),
      };
    }),
  );
  return loadedFeatures.filter(({ scenarios }) => scenarios.length > 0);
}

import { parseArgs } from 'node:util';

import { exitWithMessage } from '../lib/exitWithMessage';

const THEMES = ['light', 'dark'] as const;

/** A phone with a notch and a home indicator, and the smallest supported phone. */
const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

export type Device = (typeof DEVICES)[number];
export type Options = ReturnType<typeof parseOptions>;

export function parseOptions() {
  const { values } = parseArgs({
    options: {
      feature: { type: 'string', multiple: true },
      name: { type: 'string', multiple: true },
      theme: { type: 'string' },
      size: { type: 'string' },
      french: { type: 'boolean', default: false },
      'large-text': { type: 'boolean', default: false },
      url: { type: 'string' },
    },
  });
  const themes = THEMES.filter((theme) => !values.theme || theme === values.theme);
  const devices = DEVICES.filter(({ width }) => !values.size || String(width) === values.size);
  if (themes.length === 0) exitWithMessage('--theme must be light or dark.');
  if (devices.length === 0) exitWithMessage('--size must be 390 or 320.');

  return {
    features: values.feature,
    nameParts: values.name,
    themes,
    devices,
    isFrench: values.french,
    isLargeText: values['large-text'],
    fileSuffix: (values.french ? '-fr' : '') + (values['large-text'] ? '-large' : ''),
    url: values.url,
  };
}

import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';

import cases from '../../../tests/support/presence/cases.json';

// A Jest worker cannot change its own time zone, so the calculation runs in a child process.
const [{ text: script }] = buildSync({
  stdin: {
    resolveDir: __dirname,
    contents: `
      import cases from '../../../tests/support/presence/cases.json';
      import { estimatePresence, estimateResidencyObligation } from '.';
      console.log(JSON.stringify({
        utcOffsetMinutes: -new Date('2026-01-01').getTimezoneOffset(),
        estimates: cases.map(({ input }) => estimatePresence(input)),
        residencyPeriod: estimateResidencyObligation(cases[0].input).period,
      }));`,
  },
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles;

test.each([
  ['America/Vancouver', -480],
  ['America/St_Johns', -210],
  ['Asia/Kolkata', 330],
])('every case passes with the process in %s', (timeZone, utcOffsetMinutes) => {
  const output = execFileSync(process.execPath, {
    input: script,
    env: { ...process.env, TZ: timeZone },
  });
  expect(JSON.parse(output.toString())).toMatchObject({
    utcOffsetMinutes,
    estimates: cases.map(({ expected }) => expected),
    residencyPeriod: { startDate: '2016-04-01', endDate: '2021-03-31' },
  });
});

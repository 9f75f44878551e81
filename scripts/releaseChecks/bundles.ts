import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../../dev/emulators';
import { TEST_ACCOUNTS } from '../../dev/seed/testAccounts';

const BUNDLE_DIRECTORY = 'dist/bundles';
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|scripts|benchmarks)\/|\.test\.tsx?$/;
const DEVELOPMENT_STRINGS = [PROJECT_ID, ...Object.values(TEST_ACCOUNTS).map(({ email }) => email)];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function checkBundle(bundlePath: string): string[] {
  const bundle = readFileSync(bundlePath);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${bundlePath}: ${bundle.length} bytes from ${sources.length} modules`);

  const problems = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text)),
  ].map((finding) => `${bundlePath} contains ${finding}`);

  // Without this check, a change in the path format would let the pattern above match nothing.
  if (!sources.includes('/src/App.tsx')) problems.push(`${bundlePath}.map lacks /src/App.tsx`);
  if (bundlePath.endsWith('.hbc') && bundle.length >= MAX_BYTECODE_BYTES) {
    problems.push(`${bundlePath} has ${bundle.length} bytes, expected under ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}

export function findBundleProblems(): string[] {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(BUNDLE_DIRECTORY, 'metadata.json'));
  return ['android', 'ios'].flatMap((platform) => {
    const bundle = fileMetadata[platform]?.bundle;
    return bundle ? checkBundle(path.join(BUNDLE_DIRECTORY, bundle)) : `No ${platform} bundle`;
  });
}

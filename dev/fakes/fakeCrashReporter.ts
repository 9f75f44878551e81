import type { CrashReporter } from '@/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  readonly reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  return { reportedErrors, reportError: (error) => void reportedErrors.push(error) };
}

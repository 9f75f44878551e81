import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/**
 * Calls `cleanUp` when the user is signed out. An unmount is not that signal: Android also unmounts
 * the app when it destroys the activity.
 */
export function useSignOutCleanup(cleanUp: () => Promise<void>): void {
  const { auth, crashReporter } = useServices();
  const handleSignOut = useEffectEvent(() => void cleanUp().catch(crashReporter.reportError));

  useEffect(
    () =>
      auth.subscribe((user) => {
        if (user === null) handleSignOut();
      }),
    [auth],
  );
}

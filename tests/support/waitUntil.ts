/** Exceeds the Firestore SDK's longest reconnection backoff, which is 90 seconds. */
export const EMULATOR_TIMEOUT_MS = 150_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assertion` in real time until it stops throwing. */
export async function waitUntil(assertion) {
  const deadline = Date.now() + EMULATOR_TIMEOUT_MS;
  for (;;) {
    try {
      return assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}

import { persistor, restored, STORING_TICK_MS } from '@/store';

/** redux-persist ends its interval only on a tick with nothing to store, which must come while timers are real. */
export async function stopStoring() {
  await restored;
  persistor.pause();
  await persistor.flush();
  await new Promise((resolve) => setTimeout(resolve, 2 * STORING_TICK_MS));
}

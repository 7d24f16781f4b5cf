import { Timestamp } from 'firebase-admin/firestore';

export const hasExpired = (timestamp) => timestamp.toMillis() <= Date.now();

/** Reads a fixed-window counter. A missing or expired window starts again at zero. */
export async function readRateWindow(transaction, windowRef, durationMs) {
  const storedWindow = (await transaction.get(windowRef)).data();
  const { count, expiresAt } =
    storedWindow && !hasExpired(storedWindow.expiresAt)
      ? storedWindow
      : { count: 0, expiresAt: Timestamp.fromMillis(Date.now() + durationMs) };
  return {
    count,
    incrementCount: () => transaction.set(windowRef, { count: count + 1, expiresAt }),
  };
}

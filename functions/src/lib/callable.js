import { HttpsError, onCall } from 'firebase-functions/https';
import { createRefusal } from './refusals.js';

/**
 * Defines a callable that requires a signed-in caller and validates its input against `schema`.
 * `handler` receives `(caller, input)`, with unknown input fields dropped.
 */
export function defineCallable(schema, handler, options = {}) {
  return onCall(options, async (request) => {
    if (!request.auth) throw createRefusal('signedOut');

    const input = schema.safeParse(request.data ?? {});
    if (!input.success) {
      const [{ message, path }] = input.error.issues;
      throw new HttpsError('invalid-argument', message, {
        reason: 'invalidInput',
        field: path.join('.'),
      });
    }
    return handler(request.auth, input.data);
  });
}

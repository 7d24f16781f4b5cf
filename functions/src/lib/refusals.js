import { HttpsError } from 'firebase-functions/https';
import { REFUSALS } from '../shared/refusals.js';

export function createRefusal(reason) {
  const { code, message } = REFUSALS[reason];
  return new HttpsError(code, message, { reason });
}

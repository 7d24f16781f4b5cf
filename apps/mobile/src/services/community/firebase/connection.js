import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import * as liveSdk from 'firebase/firestore';
import * as restSdk from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { authPersistence } from '../../../config/firebasePersistence';

/**
 * Listeners use `liveFirestore`. Writes and single reads use `restFirestore`, the SDK's REST
 * client, which fails while offline: the other would hold a write in memory and lose it on exit.
 */
export function createConnection({ options, emulators }, appName) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const liveFirestore = liveSdk.getFirestore(app);
  const restFirestore = restSdk.getFirestore(app);
  const functions = getFunctions(app);
  // The SDK logs being offline as an error. Real errors also reach the caller.
  liveSdk.setLogLevel('silent');
  restSdk.setLogLevel('silent');

  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    liveSdk.connectFirestoreEmulator(liveFirestore, host, firestorePort);
    restSdk.connectFirestoreEmulator(restFirestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return { auth, liveFirestore, restFirestore, functions };
}

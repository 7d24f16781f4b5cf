import firebaseConfig from '../../firebase.json';

// The `demo-` prefix keeps the Firebase tools from contacting a real project.
export const PROJECT_ID = 'demo-upcurl';

const { auth, firestore, functions } = firebaseConfig.emulators;

/** Returns the FirebaseSettings for emulators that run on `host`. */
export const createEmulatorSettings = (host) => ({
  options: { apiKey: 'demo-key', projectId: PROJECT_ID },
  emulators: {
    host,
    authPort: auth.port,
    firestorePort: firestore.port,
    functionsPort: functions.port,
  },
});

/**
 * @typedef {object} FirebaseSettings
 * @property {{ apiKey: string, projectId: string }} options
 * @property {{ host: string, authPort: number, firestorePort: number, functionsPort: number }} [emulators]
 */

/** Returns the build's FirebaseSettings, or null when its environment has none. */
export function readFirebaseSettings() {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return apiKey && projectId ? { options: { apiKey, projectId } } : null;
}

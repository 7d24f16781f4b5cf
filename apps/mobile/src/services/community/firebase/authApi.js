import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

const toUser = ({ uid, email }) => ({ id: uid, email });

const ignoreErrorCode = (code) => (error) => {
  if (error.code !== code) throw error;
};

export const createAuthApi = ({ auth, functions }) => ({
  watchUser: ({ onData }) => ({
    unsubscribe: onAuthStateChanged(auth, (user) => onData(user && toUser(user))),
  }),

  signIn: async ({ email, password }) =>
    toUser((await signInWithEmailAndPassword(auth, email, password)).user),

  signUp: async ({ email, password }) =>
    toUser((await createUserWithEmailAndPassword(auth, email, password)).user),

  signOut: () => signOut(auth),

  /** Succeeds for an unknown address too, so that it does not reveal who has an account. */
  sendPasswordReset: (email) =>
    sendPasswordResetEmail(auth, email).catch(ignoreErrorCode('auth/user-not-found')),

  /** The SDK signs out a user whom the server no longer knows. */
  reloadUser: () => auth.currentUser?.reload().catch(ignoreErrorCode('auth/user-token-expired')),

  async deleteAccount(password) {
    const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
    await reauthenticateWithCredential(auth.currentUser, credential);
    await httpsCallable(functions, 'deleteAccount')();
  },
});

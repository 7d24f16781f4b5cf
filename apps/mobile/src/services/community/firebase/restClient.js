import * as restSdk from 'firebase/firestore/lite';

import { buildQuery } from './buildQuery';

const REQUEST_TIMEOUT_MS = 20_000;

/** Neither the REST client nor Android's networking sets a timeout. */
function applyTimeout(request) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      const error = new Error(`Firestore request exceeded ${REQUEST_TIMEOUT_MS} ms`);
      reject(Object.assign(error, { code: 'deadline-exceeded' }));
    }, REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

export class RestClient {
  #firestore;

  constructor(firestore) {
    this.#firestore = firestore;
  }

  async readDocument(path) {
    const snapshot = await applyTimeout(restSdk.getDoc(restSdk.doc(this.#firestore, path)));
    return snapshot.data() ?? null;
  }

  async countDocuments(spec, maxCount) {
    const query = buildQuery(restSdk, this.#firestore, spec, restSdk.limit(maxCount));
    return (await applyTimeout(restSdk.getCount(query))).data().count;
  }

  /** Resolves with false if the security rules refuse the write. */
  async trySetDocument(path, data) {
    try {
      await applyTimeout(restSdk.setDoc(restSdk.doc(this.#firestore, path), data));
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    }
  }

  async addDocument(path, data) {
    const collection = restSdk.collection(this.#firestore, path);
    await applyTimeout(
      restSdk.addDoc(collection, { ...data, createdAt: restSdk.serverTimestamp() }),
    );
  }

  updateDocuments(paths, changes) {
    const batch = restSdk.writeBatch(this.#firestore);
    for (const path of paths) batch.update(restSdk.doc(this.#firestore, path), changes);
    return applyTimeout(batch.commit());
  }

  deleteDocument(path) {
    return applyTimeout(restSdk.deleteDoc(restSdk.doc(this.#firestore, path)));
  }
}

import * as liveSdk from 'firebase/firestore';
import cloneDeepWith from 'lodash/cloneDeepWith';
import uniqBy from 'lodash/uniqBy';

import { buildQuery } from './buildQuery';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Timestamps become epoch milliseconds, so that an item can be cached as JSON. */
function toItem(snapshot) {
  const convertTimestamp = (value) =>
    value instanceof liveSdk.Timestamp ? value.toMillis() : undefined;
  return { id: snapshot.id, ...cloneDeepWith(snapshot.data(), convertTimestamp) };
}

/** The SDK's cache is empty after a restart, so its snapshots must not replace the app's copy. */
function listenToServer(target, onSnapshot, onError) {
  const handleSnapshot = (snapshot) => {
    if (!snapshot.metadata.fromCache) onSnapshot(snapshot);
  };
  return liveSdk.onSnapshot(target, LISTEN_OPTIONS, handleSnapshot, onError);
}

/** Each `watch` method takes an observer `{ onData, onError }` and returns `{ unsubscribe }`. */
export class LiveClient {
  #firestore;

  constructor(firestore) {
    this.#firestore = firestore;
  }

  /** Discards the connection and its backoff, which otherwise grows to 90 s. */
  async reconnect() {
    await liveSdk.disableNetwork(this.#firestore);
    await liveSdk.enableNetwork(this.#firestore);
  }

  /** Reports whether the server is keeping the document at `path` up to date. */
  watchConnection(path, { onData, onError }) {
    const documentRef = liveSdk.doc(this.#firestore, path);
    const handleSnapshot = ({ metadata }) => onData(!metadata.fromCache);
    return {
      unsubscribe: liveSdk.onSnapshot(documentRef, LISTEN_OPTIONS, handleSnapshot, onError),
    };
  }

  watchDocument(path, { onData, onError }) {
    const documentRef = liveSdk.doc(this.#firestore, path);
    const handleSnapshot = (snapshot) => onData(snapshot.exists() ? toItem(snapshot) : null);
    return { unsubscribe: listenToServer(documentRef, handleSnapshot, onError) };
  }

  /** Reports `{ items }`: the results of all of `specs`. */
  watchQueries(specs, { onData, onError }) {
    const itemLists = specs.map(() => null);
    const unsubscribeFunctions = specs.map((spec, index) => {
      const handleSnapshot = ({ docs }) => {
        itemLists[index] = docs.map(toItem);
        if (!itemLists.includes(null)) onData({ items: itemLists.flat() });
      };
      return listenToServer(buildQuery(liveSdk, this.#firestore, spec), handleSnapshot, onError);
    });
    return { unsubscribe: () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()) };
  }

  /**
   * Reports `{ items, hasMore }`, and also returns `loadMore`. Every page stays live. Only the
   * last has a limit: the others end where the next begins, so no item falls between two pages.
   */
  watchPages(spec, pageSize, { onData, onError }) {
    const pages = [];

    const isLastPageFull = () => pages.at(-1).items?.length === pageSize;

    const listenToPage = (page, endConstraint) => {
      const query = buildQuery(liveSdk, this.#firestore, spec, ...page.start, endConstraint);
      const handleSnapshot = ({ docs }) => {
        page.items = docs.map(toItem);
        page.lastDocument = docs.at(-1);
        if (!pages.at(-1).items) return;
        // An item that moves is in two pages until both have reported.
        const items = uniqBy(
          pages.flatMap(({ items: pageItems }) => pageItems),
          'id',
        );
        onData({ items, hasMore: isLastPageFull() });
      };
      page.unsubscribe?.();
      page.unsubscribe = listenToServer(query, handleSnapshot, onError);
    };

    const addPage = (start) => {
      pages.push({ start });
      listenToPage(pages.at(-1), liveSdk.limit(pageSize));
    };

    addPage([]);
    return {
      unsubscribe: () => pages.forEach((page) => page.unsubscribe()),
      loadMore() {
        if (!isLastPageFull()) return;
        const lastPage = pages.at(-1);
        listenToPage(lastPage, liveSdk.endAt(lastPage.lastDocument));
        addPage([liveSdk.startAfter(lastPage.lastDocument)]);
      },
    };
  }
}

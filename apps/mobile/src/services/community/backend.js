let backend;

/** Imports the Firebase SDK on first use, so that a guest never loads it. */
export async function loadBackend(settings) {
  const { createBackend } = await import('./firebase/createBackend');
  backend ??= createBackend(settings);
  return backend;
}

/** Starts `watch(backend, observer)` once the SDK has loaded. Returns its subscription at once. */
export function subscribeToBackend(settings, watch, observer) {
  let subscription;
  let isCancelled = false;
  loadBackend(settings)
    .then((loadedBackend) => {
      if (!isCancelled) subscription = watch(loadedBackend, observer);
    })
    .catch(observer.onError);
  return {
    loadMore: () => subscription?.loadMore(),
    unsubscribe() {
      isCancelled = true;
      subscription?.unsubscribe();
    },
  };
}

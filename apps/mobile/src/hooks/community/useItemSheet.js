import { useCallback, useRef, useState } from 'react';

/**
 * State for a Sheet about one item of a list. `item` stays set while the sheet animates out.
 * `closeAndRun(action)` defers the action, because iOS cannot present a modal while one is closing.
 */
export function useItemSheet() {
  const [item, setItem] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const deferredActionRef = useRef(null);

  const openSheet = useCallback((nextItem) => {
    setItem(nextItem);
    setIsVisible(true);
  }, []);

  function closeAndRun(action) {
    deferredActionRef.current = action;
    setIsVisible(false);
  }

  function handleHidden() {
    const action = deferredActionRef.current;
    deferredActionRef.current = null;
    action?.();
  }

  const modalProps = { isVisible, onClose: () => closeAndRun(null), onHidden: handleHidden };
  return { item, openSheet, closeAndRun, modalProps };
}

import { createContext, useCallback, useContext, useRef, useState } from 'react';

import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [prompt, setPrompt] = useState({});
  const [isVisible, setIsVisible] = useState(false);
  const pendingRequestRef = useRef(null);

  const requestConfirmation = useCallback((nextPrompt) => {
    // A double tap must not replace the prompt that is already open.
    if (pendingRequestRef.current) return Promise.resolve(false);
    setPrompt(nextPrompt);
    setIsVisible(true);
    return new Promise((resolve) => {
      pendingRequestRef.current = { resolve, isConfirmed: false };
    });
  }, []);

  const handleCancel = () => setIsVisible(false);

  function handleConfirm() {
    pendingRequestRef.current.isConfirmed = true;
    setIsVisible(false);
  }

  // Resolves only now, because iOS cannot present a modal while another one is closing.
  function handleHidden() {
    const request = pendingRequestRef.current;
    pendingRequestRef.current = null;
    request?.resolve(request.isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      <Dialog
        isVisible={isVisible}
        title={prompt.title}
        message={prompt.message}
        onClose={handleCancel}
        onHidden={handleHidden}
      >
        <Button
          label={prompt.confirmLabel}
          variant={prompt.isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
        />
        <Button label={prompt.cancelLabel ?? 'Cancel'} variant="plain" onPress={handleCancel} />
      </Dialog>
    </ConfirmContext>
  );
}

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * resolves with whether the user confirmed.
 */
export const useConfirm = () => useContext(ConfirmContext);

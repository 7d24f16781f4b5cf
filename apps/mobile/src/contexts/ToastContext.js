import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast } from '../components/ui/Toast';
import { motion } from '../config/theme';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), motion.toastMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

/** Returns `showToast(message)`. */
export const useToast = () => useContext(ToastContext);

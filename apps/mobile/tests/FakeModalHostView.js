import {
  createContext,
  createElement,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { Platform } from 'react-native';

const DISMISSAL_MS = 16;

// The ids of the modals that the enclosing view controller presents.
const PresentedModalsContext = createContext(new Set());

/** As in UIKit, a controller presents one modal at a time, and a dismissal ends asynchronously. */
function usePresentation({ visible, onDismiss }) {
  const modalId = useId();
  const presentedIds = use(PresentedModalsContext);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!visible) return;
    if (Platform.OS === 'ios' && presentedIds.size > 0) {
      console.error('Attempt to present a modal on a view controller that is already presenting');
    }
    presentedIds.add(modalId);
  }, [visible, presentedIds, modalId]);

  // React Native's Modal unmounts this view in onDismiss.
  useEffect(() => {
    if (visible) return undefined;
    const timeoutId = setTimeout(() => handleDismiss(), DISMISSAL_MS);
    return () => clearTimeout(timeoutId);
  }, [visible]);

  useEffect(() => () => presentedIds.delete(modalId), [presentedIds, modalId]);
}

/** The native view under React Native's Modal. */
export function FakeModalHostView({ children, ...viewProps }) {
  const [nestedIds] = useState(() => new Set());
  usePresentation(viewProps);
  return createElement(
    'Modal',
    viewProps,
    <PresentedModalsContext value={nestedIds}>{children}</PresentedModalsContext>,
  );
}

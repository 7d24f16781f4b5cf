import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

const DoubleTapContext = createContext(null);

// Android's double-tap timeout.
const BLOCK_DURATION_MS = 300;
// An older touch did not cause the change of content.
const MAX_TOUCH_AGE_MS = 1000;
const BLOCK_RADIUS = 24;
const ROOT_STYLE = { flex: 1 };

function TouchBlocker({ pageX, pageY }) {
  const style = {
    position: 'absolute',
    left: pageX - BLOCK_RADIUS,
    top: pageY - BLOCK_RADIUS,
    width: 2 * BLOCK_RADIUS,
    height: 2 * BLOCK_RADIUS,
  };
  // A flattened view would receive no touch.
  return <View aria-hidden collapsable={false} style={style} />;
}

export function DoubleTapProvider({ children }) {
  const lastTouchRef = useRef(null);
  const [blockedTouch, setBlockedTouch] = useState(null);

  function recordTouch({ nativeEvent: { pageX, pageY } }) {
    lastTouchRef.current = { pageX, pageY, timeMs: Date.now() };
    return false;
  }

  const blockSecondTap = useCallback(() => {
    const touch = lastTouchRef.current;
    if (touch && Date.now() - touch.timeMs < MAX_TOUCH_AGE_MS) setBlockedTouch(touch);
  }, []);

  useEffect(() => {
    if (!blockedTouch) return undefined;
    const timeoutId = setTimeout(() => setBlockedTouch(null), BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [blockedTouch]);

  return (
    <DoubleTapContext value={blockSecondTap}>
      <View style={ROOT_STYLE} onStartShouldSetResponderCapture={recordTouch}>
        {children}
        {blockedTouch && <TouchBlocker {...blockedTouch} />}
      </View>
    </DoubleTapContext>
  );
}

/**
 * Returns `blockSecondTap()`. Call it when a tap replaces the control under the finger, so that the
 * second tap of a double tap does not press the new one. The rest of the screen stays responsive.
 */
export const useBlockSecondTap = () => useContext(DoubleTapContext);

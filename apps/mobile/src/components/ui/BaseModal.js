import { KeyboardAvoidingView, Platform, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, spacing } from '../../config/theme';

const MODAL_STYLE = { margin: 0 };
const BACKDROP_STYLE = { flex: 1, backgroundColor: colors.scrim };
// At onModalHide iOS has yet to dismiss the modal, and would refuse to present the next one.
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

// The default backdrop is a TouchableWithoutFeedback, for which React 19 logs an error in a browser.
const Backdrop = ({ onPress }) => (
  <Pressable aria-hidden tabIndex={-1} style={BACKDROP_STYLE} onPress={onPress} />
);

/** What Dialog and Sheet share. `onHidden` runs once the modal has left the screen. */
export function BaseModal({ label, justifyContent, onClose, onHidden, children, ...modalProps }) {
  // Not useSafeAreaFrame, which does not follow a browser window when it is resized or rotated.
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // react-native-animatable replaces a duration of 0 with its default of 1000 ms.
  const durationMs = useReducedMotion() ? 1 : motion.modalMs;
  return (
    <Modal
      aria-label={label}
      style={MODAL_STYLE}
      statusBarTranslucent
      navigationBarTranslucent
      deviceWidth={windowSize.width}
      deviceHeight={windowSize.height}
      customBackdrop={<Backdrop onPress={onClose} />}
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      {...{ [HIDDEN_EVENT_NAME]: onHidden }}
      {...modalProps}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent, paddingTop: insets.top + spacing.gutter }}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

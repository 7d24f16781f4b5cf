import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useConfirm } from '../../contexts/ConfirmContext';

const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the user leaves unsaved edits. Once the screen `isSaved`, it returns to the route
 * `returnRouteName`, or to the previous one.
 */
export function useEditorExit({ isDirty, isSaved, returnRouteName }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    if (await requestConfirmation(DISCARD_PROMPT)) navigation.dispatch(data.action);
  });

  useEffect(() => {
    // A double tap saves twice, and only the first save finds this screen on top.
    if (!isSaved || !navigation.isFocused()) return;
    if (returnRouteName) navigation.popTo(returnRouteName);
    else navigation.goBack();
  }, [isSaved, navigation, returnRouteName]);
}

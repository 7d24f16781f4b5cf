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

/** Closes an editing screen once it `isSaved`, and asks before the user leaves unsaved edits. */
export function useEditorExit({ isDirty, isSaved }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    if (await requestConfirmation(DISCARD_PROMPT)) navigation.dispatch(data.action);
  });

  useEffect(() => {
    // A double tap saves twice, and only the first save finds this screen on top.
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);
}

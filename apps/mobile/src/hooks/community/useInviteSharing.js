import { buildInviteLink } from '@upcurl/functions/shared/groups';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { useToast } from '../../contexts/ToastContext';

export function useInviteSharing({ name, inviteCode }) {
  const showToast = useToast();

  async function copyText(text, successMessage) {
    const isCopied = await setStringAsync(text);
    showToast(isCopied ? successMessage : 'That couldn’t be copied.');
  }

  async function shareInvite() {
    const message = `Join “${name}” on Upcurl with the code ${inviteCode}, or open ${buildInviteLink(inviteCode)}`;
    try {
      await Share.share({ message });
    } catch (error) {
      // A browser rejects when it has no share sheet, and also when the user closes the sheet.
      if (error.name !== 'AbortError') await copyText(message, 'Invite copied.');
    }
  }

  return { shareInvite, copyCode: () => copyText(inviteCode, 'Code copied.') };
}

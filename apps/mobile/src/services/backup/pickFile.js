import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// No `type` filter: Android providers report a .json file under several MIME types.
// File reads an Android content URI directly, so an oversized file is never copied there.
const PICKER_OPTIONS = { copyToCacheDirectory: Platform.OS === 'ios' };

/** Resolves with the unread file as `{ size, text() }`, or with null if the user cancels. */
export async function pickFile() {
  const { assets } = await getDocumentAsync(PICKER_OPTIONS);
  return assets && new File(assets[0].uri);
}

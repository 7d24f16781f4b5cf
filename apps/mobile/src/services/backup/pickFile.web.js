import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  // With `base64`, the default, the picker reads the whole file before its size can be checked.
  const { assets } = await getDocumentAsync({ base64: false });
  return assets && assets[0].file;
}

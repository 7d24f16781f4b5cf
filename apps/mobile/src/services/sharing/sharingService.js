import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

class SharingService {
  /**
   * Opens the share sheet for the local file at `uri`. It resolves when the sheet closes, whether or not
   * the user shared. Pass a `fileName` too: a browser downloads the file under that name.
   */
  shareFile({ uri, mimeType }) {
    return shareAsync(uri, { mimeType });
  }

  async shareTextFile({ text, mimeType, fileName }) {
    // The file stays in the cache, because an Android app may read it after the sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await this.shareFile({ uri: file.uri, mimeType });
  }

  async shareViewImage({ viewRef }) {
    await this.shareFile({ uri: await captureRef(viewRef), mimeType: 'image/png' });
  }
}

export const sharingService = new SharingService();

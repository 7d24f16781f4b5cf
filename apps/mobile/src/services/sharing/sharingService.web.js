// A browser reads an object URL after the click, and reports no event when it is done.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads files, because most desktop browsers cannot share them. */
class SharingService {
  async shareFile({ uri, fileName = '' }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  }

  async shareTextFile({ text, mimeType, fileName }) {
    const uri = URL.createObjectURL(new Blob([text], { type: mimeType }));
    await this.shareFile({ uri, fileName });
    setTimeout(() => URL.revokeObjectURL(uri), OBJECT_URL_LIFETIME_MS);
  }

  async shareViewImage({ viewRef, fileName }) {
    // Loaded on demand, because its web version includes html2canvas (200 KB).
    const { captureRef } = await import('react-native-view-shot');
    await this.shareFile({ uri: await captureRef(viewRef, { result: 'data-uri' }), fileName });
  }
}

export const sharingService = new SharingService();

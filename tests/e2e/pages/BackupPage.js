import { Buffer } from 'node:buffer';

import { captureDownload } from '../support/captureDownload';
import { AppPage } from './AppPage';

/** The Backup section of Settings. */
export class BackupPage extends AppPage {
  exportFile(name) {
    return captureDownload(this.page.getByRole('button', { name }));
  }

  async importFile(contents, buttonName = 'Import backup') {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: buttonName }).click();
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(contents),
    });
  }
}

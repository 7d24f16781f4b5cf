import { Buffer } from 'node:buffer';

import { captureDownload } from '../support/captureDownload';
import { AppPage } from './AppPage';

/** The Backup section of Settings. */
export class BackupPage extends AppPage {
  exportFile(name) {
    return captureDownload(this.page.getByRole('button', { name }));
  }

  importFile(contents, buttonName = 'Import backup') {
    return this.chooseFile(this.page.getByRole('button', { name: buttonName }), {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(contents),
    });
  }
}

import { expect } from '@playwright/test';

import { AppPage } from './AppPage';

const PHOTO_PATH = 'apps/mobile/assets/icon.png';

/** The journal's grid and viewer, and the media section of a workout. */
export class JournalPage extends AppPage {
  constructor(page) {
    super(page);
    this.photoTiles = page.getByRole('button', { name: /^Photo, / });
    this.clipTiles = page.getByRole('button', { name: /^Clip, / });
    this.emptyHeading = this.getHeading('No photos or clips yet');
    this.unsavedNotice = this.getText(/not saved yet/);
    this.player = page.locator('video[controls]');
  }

  /** A browser's system camera is its file chooser. */
  choosePhotoFile(file = PHOTO_PATH) {
    return this.chooseFile(this.getButton('Take photo'), file);
  }

  async takePhoto() {
    await expect(this.getButton('Take photo')).toBeEnabled();
    const photoCount = await this.photoTiles.count();
    await this.choosePhotoFile();
    await expect(this.photoTiles).toHaveCount(photoCount + 1);
  }

  async deleteOpenPhoto() {
    await this.getButton('Delete photo').click();
    await this.answerDialog('Delete');
  }

  expectDecodedImage(tile) {
    const getImageWidth = () => tile.locator('img').evaluate((image) => image.naturalWidth);
    return expect.poll(getImageWidth).toBeGreaterThan(0);
  }

  /** Makes IndexedDB refuse every write, as it does on a full disk. */
  fillStorage() {
    return this.page.evaluate(() => {
      window.originalPut = IDBObjectStore.prototype.put;
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
      };
    });
  }

  freeStorage() {
    return this.page.evaluate(() => {
      IDBObjectStore.prototype.put = window.originalPut;
    });
  }
}

import { expect } from '@playwright/test';

import { AppPage } from './AppPage';

export class SummaryPage extends AppPage {
  constructor(page) {
    super(page);
    this.title = this.getHeading('Summary');
    this.saveButton = this.getButton('Save workout');
    this.newBests = page.getByRole('group', { name: 'New personal bests' });
  }

  /** Returns the value of the tile with `label`, without the label and the unit. */
  getFigure(label) {
    return this.page.getByRole('group', { name: label, exact: true }).getByText(/^[\d–]/);
  }

  async saveWorkout() {
    await this.saveButton.click();
    await expect(this.title).toBeHidden();
  }
}

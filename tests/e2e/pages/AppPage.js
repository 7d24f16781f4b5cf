import { seedDevice } from '../support/seedDevice';

/** What every screen shares: launching, tabs, buttons and dialogs. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.dialog = page.getByRole('dialog');
    this.streak = page.getByRole('button', { name: /^Streak:/ });
  }

  /** Opens `path` as an onboarded user. The other options are those of `seedDevice`. */
  async open({ path = '/', ...deviceData } = {}) {
    await seedDevice(this.page, deviceData);
    await this.page.goto(path);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Ignores the screens that the navigator keeps mounted under the current one. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getTab(name) {
    return this.page.getByRole('tab', { name });
  }

  openTab(name) {
    return this.getTab(name).click();
  }

  answerDialog(buttonName) {
    return this.dialog.getByRole('button', { name: buttonName, exact: true }).click();
  }

  /** Clicks `button` and gives `file` to the file chooser that it opens. */
  async chooseFile(button, file) {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await button.click();
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles(file);
  }

  getSpokenTexts() {
    return this.page.evaluate(() => window.spokenTexts);
  }
}

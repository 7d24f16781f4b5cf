import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import firebaseConfig from '../../../firebase.json';
import { AppPage } from './AppPage';

const { auth, firestore, functions } = firebaseConfig.emulators;

export const isFirebaseUrl = (url) =>
  [auth, firestore, functions].some(({ port }) => port === Number(url.port));

export class CommunityPage extends AppPage {
  constructor(page) {
    super(page);
    this.ownRank = page.getByRole('group', { name: /^Rank \S+: You,/ });
    this.boardRows = page.getByRole('group', { name: /^Rank \S+: (?!You,)/ });
    this.offlineBanner = page.getByRole('status').filter({ hasText: 'You’re offline' });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getMessage(text) {
    return this.page.getByRole('button', { name: `: ${text},` });
  }

  async submitForm(valuesByLabel, buttonName) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
    await this.getButton(buttonName).click();
  }

  async submitSignIn({ email }) {
    await this.submitForm({ Email: email, Password: TEST_PASSWORD }, 'Sign in');
    await expect(this.getField('Password')).toBeHidden();
  }

  /** Signs in as `member` and opens `path`. The other options are those of `seedDevice`. */
  async openAs(member, { path = '/community', ...deviceData } = {}) {
    await this.open({ path, ...deviceData });
    await this.signIn(member);
  }

  async signIn(member) {
    await this.page.getByRole('button', { name: /^Sign in/ }).click();
    await this.submitSignIn(member);
  }

  async signOut() {
    await this.getButton('Profile and settings').click();
    await this.page.getByRole('button', { name: /^Sign out/ }).click();
    await this.answerDialog('Sign out');
    await expect(this.page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
    await this.getButton('Back').click();
  }

  /** Cuts off the server but not the app's own files, so that the page can still reload. */
  blockFirebase() {
    return this.page.route(isFirebaseUrl, (route) => route.abort());
  }

  unblockFirebase() {
    return this.page.unroute(isFirebaseUrl);
  }

  /** Saves the workout that Home offers as unsaved. */
  async saveDraft() {
    await this.openTab('Home');
    await this.getButton('Save').click();
    await expect(this.getButton('Save')).toBeHidden();
    await this.openTab('Community');
  }

  chooseOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async chooseFilter(filterName, optionName) {
    await this.page.getByRole('button', { name: `${filterName}:` }).click();
    await this.chooseOption(optionName);
    await expect(this.dialog).toHaveCount(0);
  }

  sendMessage(text) {
    return this.submitForm({ Message: text }, 'Send');
  }

  /** Keeps scrolling the list of `rows` to its end until `target` is rendered. */
  async scrollUntilRendered(rows, target) {
    await expect(async () => {
      await rows.last().scrollIntoViewIfNeeded();
      expect(await target.count()).toBe(1);
    }).toPass({ intervals: [100] });
  }
}

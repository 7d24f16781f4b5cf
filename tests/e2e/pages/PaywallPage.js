import { encodeRecord, KEY_PREFIX } from '../../../apps/mobile/src/services/storage/recordFormat';
import { buildBillingRecords } from '../support/billingRecords';

export class PaywallPage {
  constructor(app) {
    this.app = app;
    this.sheet = app.page.getByRole('dialog', { name: 'Upcurl Premium' });
    this.settingsRow = app.page.getByRole('button', { name: /^Upcurl Premium/ });
    this.subscribeButton = this.sheet.getByRole('button', { name: /^Subscribe/ });
    this.unlockedHeading = app.getHeading('Premium is unlocked');
  }

  /** Opens the Paywall from Settings, with the simulated store in `billingState`. */
  async open(billingState) {
    await this.app.open({ path: '/settings', records: buildBillingRecords(billingState) });
    await this.settingsRow.click();
  }

  /** Changes the simulated store without notifying the running app. */
  async replaceBillingState(billingState) {
    const [[key, data]] = Object.entries(buildBillingRecords(billingState));
    await this.app.page.evaluate(
      (entry) => localStorage.setItem(...entry),
      [KEY_PREFIX + key, encodeRecord(data)],
    );
  }
}

import { encodeRecord, KEY_PREFIX } from '../../../apps/mobile/src/services/storage/recordFormat';
import { buildBillingRecords } from '../support/billingRecords';
import { AppPage } from './AppPage';

export class PaywallPage extends AppPage {
  constructor(page) {
    super(page);
    this.sheet = page.getByRole('dialog', { name: 'Upcurl Premium' });
    this.settingsRow = page.getByRole('button', { name: /^Upcurl Premium/ });
    this.subscribeButton = this.sheet.getByRole('button', { name: /^Subscribe/ });
    this.unlockedHeading = this.getHeading('Premium is unlocked');
  }

  /** Opens the Paywall from Settings, with the simulated store in `billingState`. */
  async openFromSettings(billingState) {
    await this.open({ path: '/settings', records: buildBillingRecords(billingState) });
    await this.settingsRow.click();
  }

  /** Changes the simulated store without notifying the running app. */
  async replaceBillingState(billingState) {
    const [[key, data]] = Object.entries(buildBillingRecords(billingState));
    await this.page.evaluate(
      (entry) => localStorage.setItem(...entry),
      [KEY_PREFIX + key, encodeRecord(data)],
    );
  }
}

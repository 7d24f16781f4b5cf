import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/profile/profile';
import { recordStore } from '../storage/recordStore';

const SETTINGS_KEY = 'settings';

class SettingsService {
  async readSettings() {
    return (await recordStore.read(SETTINGS_KEY, settingsSchema)) ?? DEFAULT_SETTINGS;
  }

  updateSettings(changes) {
    return recordStore.update(SETTINGS_KEY, settingsSchema, (settings) => ({
      ...(settings ?? DEFAULT_SETTINGS),
      ...changes,
    }));
  }
}

export const settingsService = new SettingsService();

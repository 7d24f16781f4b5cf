const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-widgets always declares Live Activities and their push entitlement, and the app uses neither.
 * List this plugin before expo-widgets, because mods run in reverse order.
 */
function withoutLiveActivities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
}

module.exports = withoutLiveActivities;

const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the APNs entitlement, which local notifications do not need. Mods run in reverse
 * order, so this plugin comes first in app.json.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};

const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always adds the iOS push entitlement, which local notifications do not need.
 * Plugins apply their changes last to first, so app.json lists this one before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};

import configPlugins from 'expo/config-plugins.js';

/**
 * expo-notifications asks for Apple's push service, which the app does not use. Plugins act in
 * reverse order, so app.json lists this one first.
 */
export default function withoutApplePush(config) {
  return configPlugins.withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

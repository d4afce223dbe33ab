import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

/**
 * Android counts a keyboard's arrow keys as a change of "navigation". It would rebuild the screens
 * whenever a keyboard connects or falls asleep, and so close the paper being read.
 */
export default function withoutRestartForKeyboard(config) {
  return withAndroidManifest(config, (manifest) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const changes = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...changes].join('|');
    return manifest;
  });
}

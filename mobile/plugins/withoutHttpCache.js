import configPlugins from 'expo/config-plugins.js';

const FIRST_LINE_OF_LAUNCH = '    let delegate = ReactNativeDelegate()';
const NO_CACHE = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)\n';

/** iOS may keep requests and answers in an unencrypted cache, even those marked no-store. */
export default function withoutHttpCache(config) {
  return configPlugins.withAppDelegate(config, (appDelegate) => {
    const swift = appDelegate.modResults.contents.replace(NO_CACHE, '');
    if (!swift.includes(FIRST_LINE_OF_LAUNCH)) {
      throw new Error('AppDelegate.swift has changed. Adapt withoutHttpCache.js to it.');
    }
    appDelegate.modResults.contents = swift.replace(
      FIRST_LINE_OF_LAUNCH,
      NO_CACHE + FIRST_LINE_OF_LAUNCH,
    );
    return appDelegate;
  });
}

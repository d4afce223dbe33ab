import appJson from '@margenda/mobile/app.json' with { type: 'json' };

// Expo looks for the app's pictures and plugins from this folder.
const release = JSON.parse(JSON.stringify(appJson.expo).replaceAll('"./', '"../../mobile/'));

/** The release's settings under another name, so that both fit on one tablet. */
export default {
  ...release,
  name: 'Margenda Dev',
  slug: 'margenda-dev',
  scheme: 'margenda-dev',
  ios: {
    ...release.ios,
    bundleIdentifier: `${release.ios.bundleIdentifier}.dev`,
    // The dev server speaks http. Android's debug builds allow that by themselves.
    infoPlist: {
      ...release.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: { ...release.android, package: `${release.android.package}.dev` },
};

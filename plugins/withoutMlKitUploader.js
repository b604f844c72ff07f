const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit reports usage to Google and has no opt-out. Its uploader finds its backend through this
// service, and drops the reports when the merged manifest lacks it.
const SERVICE_NAME = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

module.exports = function withoutMlKitUploader(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android's WebView otherwise sends usage statistics to Google.
module.exports = function withoutWebViewMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return manifestConfig;
  });
};

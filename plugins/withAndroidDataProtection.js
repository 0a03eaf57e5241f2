const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const METRICS_TRANSPORT_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const STORAGE_LIMIT_MB = 128;

/** ML Kit uploads usage metrics through a backend that it finds with this service. */
function withoutMetricsTransport(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== METRICS_TRANSPORT_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': METRICS_TRANSPORT_SERVICE, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
}

/** AsyncStorage rejects writes above 6 MB by default, and a save briefly holds two revisions. */
function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
}

module.exports = function withAndroidDataProtection(config) {
  return withStorageLimit(withoutMetricsTransport(config));
};

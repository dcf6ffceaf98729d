const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

/**
 * Stops Android from mirroring the layout when the system language is right-to-left,
 * which would reverse rows of Chinese words and the digits of the sign-in code.
 */
const withLeftToRightLayout = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });

module.exports = withLeftToRightLayout;

const {CodeGenerator, withAppDelegate} = require('expo/config-plugins');

// The directory name must match src/platform/native/packFiles.js.
const EXCLUDE_PACK_DIRECTORY = `    do {
      var packDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("packs", isDirectory: true)
      try FileManager.default.createDirectory(at: packDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try packDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/packs: %@", error.localizedDescription)
    }`;

/**
 * Excludes Documents/packs from iCloud backups at every iOS launch.
 * expo-file-system has no API for that attribute.
 */
const withPackBackupExclusion = config =>
  withAppDelegate(config, modConfig => {
    const {contents} = CodeGenerator.mergeContents({
      tag: 'cidou-pack-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_PACK_DIRECTORY,
      anchor: /return super\.application\(.*didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    });
    modConfig.modResults.contents = contents;
    return modConfig;
  });

module.exports = withPackBackupExclusion;

const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_STATEMENTS = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding the documents directory from backup failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes the documents directory from backups at every launch. It holds the database and media,
 * and keeps the flag when erasing deletes their subdirectories. Throws when the anchor is missing.
 */
module.exports = function withIcloudBackupDisabled(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'walkdown-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};

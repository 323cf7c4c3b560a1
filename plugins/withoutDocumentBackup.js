const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = 'return super.application(application, didFinishLaunchingWithOptions:';
const EXCLUSION_CODE = `var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)

    `;

/** Keeps downloads and queued uploads out of iCloud backups, which expo-file-system cannot do. */
module.exports = function withoutDocumentBackup(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const source = delegateConfig.modResults.contents.replace(EXCLUSION_CODE, '');
    if (!source.includes(ANCHOR)) throw new Error(`AppDelegate.swift has no line "${ANCHOR}".`);
    delegateConfig.modResults.contents = source.replace(ANCHOR, EXCLUSION_CODE + ANCHOR);
    return delegateConfig;
  });
};

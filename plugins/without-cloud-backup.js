const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_END = /^( *)return super\.application\(application, didFinishLaunchingWithOptions: launchOptions\)/m;

const EXCLUDE_USER_FILES = `var userFiles = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
  .appendingPathComponent("user", isDirectory: true)
try? FileManager.default.createDirectory(at: userFiles, withIntermediateDirectories: true)
var backupValues = URLResourceValues()
backupValues.isExcludedFromBackup = true
try? userFiles.setResourceValues(backupValues)`;

/** Keeps the folder of services/files.ts out of iCloud backups. No Expo module can set that flag. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('isExcludedFromBackup')) return mod;
    if (!LAUNCH_END.test(contents))
      throw new Error('AppDelegate.swift has no launch method to add the backup flag to.');
    mod.modResults.contents = contents.replace(
      LAUNCH_END,
      (line, indent) => `${EXCLUDE_USER_FILES.replace(/^/gm, indent)}\n\n${line}`,
    );
    return mod;
  });

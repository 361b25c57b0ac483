const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** Writes `contentsByPath`, whose keys are relative to the Android `res` directory. */
function withAndroidResources(config, contentsByPath) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      for (const [resourcePath, contents] of Object.entries(contentsByPath)) {
        const outputPath = path.join(resourceDirectory, resourcePath);
        await fs.mkdir(path.dirname(outputPath), { recursive: true });
        await fs.writeFile(outputPath, contents);
      }
      return modConfig;
    },
  ]);
}

module.exports = { withAndroidResources };

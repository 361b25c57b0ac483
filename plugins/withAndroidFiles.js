const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contentsByPath`, whose keys are relative to `android/app/src/main`. */
function withAndroidFiles(config, contentsByPath) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main');
      for (const [filePath, contents] of Object.entries(contentsByPath)) {
        const outputPath = path.join(sourceDirectory, filePath);
        await fs.mkdir(path.dirname(outputPath), { recursive: true });
        await fs.writeFile(outputPath, contents);
      }
      return modConfig;
    },
  ]);
}

module.exports = { withAndroidFiles };

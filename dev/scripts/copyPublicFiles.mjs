import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const PUBLIC_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));

const MODULE_FILES_BY_DIRECTORY = {
  canvaskit: ['canvaskit-wasm/bin/full/canvaskit.js', 'canvaskit-wasm/bin/full/canvaskit.wasm'],
  tesseract: [
    'tesseract.js/dist/worker.min.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ],
};

/** Copies the files that the browser preview loads at run time to dev/public/, which Expo serves. */
export async function copyPublicFiles() {
  for (const [directory, moduleFiles] of Object.entries(MODULE_FILES_BY_DIRECTORY)) {
    for (const moduleFile of moduleFiles) {
      await cp(
        require.resolve(moduleFile),
        path.join(PUBLIC_DIRECTORY, directory, path.basename(moduleFile)),
      );
    }
  }
}

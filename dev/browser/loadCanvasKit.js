/** Skia's own `LoadSkiaWeb` imports Node modules that break the phone bundles. */
export async function loadCanvasKit() {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit/canvaskit.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Failed to load ${script.src}. Start with "npm run dev".`));
    document.head.append(script);
  });
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (file) => `/canvaskit/${file}` });
}

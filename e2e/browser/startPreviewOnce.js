import { serveBuiltPreview } from '@margenda/preview/serveBuiltPreview.js';

/** Jest's global set-up for the journeys. Set PREVIEW_URL to use a preview that is running. */
export default async function startPreviewOnce() {
  if (process.env.PREVIEW_URL) return;
  globalThis.builtPreview = await serveBuiltPreview();
  process.env.PREVIEW_URL = globalThis.builtPreview.url;
}

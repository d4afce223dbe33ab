import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const VENDOR = fileURLToPath(new URL('public/vendor', import.meta.url));
const { resolve } = createRequire(import.meta.url);

const LIBRARIES = [
  { name: 'comlink', to: 'comlink', files: ['dist/esm/comlink.mjs'] },
  {
    name: '@sqlite.org/sqlite-wasm',
    to: 'sqlite',
    files: ['sqlite-wasm/jswasm/sqlite3.mjs', 'sqlite-wasm/jswasm/sqlite3.wasm'],
  },
  {
    name: 'pdfjs-dist',
    to: 'pdfjs',
    files: [
      'legacy/build/pdf.min.mjs',
      'legacy/build/pdf.worker.min.mjs',
      'cmaps',
      'iccs',
      'standard_fonts',
      'wasm',
    ],
  },
];

/** Puts the libraries that Metro cannot bundle where the browser loads them as they are. */
export function copyVendorFiles() {
  for (const { name, to, files } of LIBRARIES) {
    const from = path.dirname(resolve(`${name}/package.json`));
    for (const file of files) {
      cpSync(path.join(from, file), path.join(VENDOR, to, path.basename(file)), {
        recursive: true,
      });
    }
  }
}

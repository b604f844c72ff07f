import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const SOURCE_DIRECTORY = 'src/services/pdfPage/browser';
const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';

/** Bundles as a classic script, because module scripts do not load from file://. */
function bundleFile(entryPath, define) {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    loader: { '.svg': 'empty', '.gif': 'empty' },
    define,
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

/** The decoders of scanned drawings, and the fonts that a PDF need not embed. */
function readBinaryFiles() {
  const fontNames = readdirSync(`${PDFJS_DIRECTORY}/standard_fonts`).filter(
    (name) => !name.startsWith('LICENSE'),
  );
  const filePaths = [
    'wasm/jbig2.wasm',
    'wasm/openjpeg.wasm',
    ...fontNames.map((name) => `standard_fonts/${name}`),
  ];
  return Object.fromEntries(
    filePaths.map((filePath) => [
      path.basename(filePath),
      readFileSync(`${PDFJS_DIRECTORY}/${filePath}`, 'base64'),
    ]),
  );
}

/** Returns one HTML page that holds pdf.js, its worker and everything that they load. */
export function buildPdfPage() {
  const styles = bundleFile(`${SOURCE_DIRECTORY}/page.css`);
  const script = bundleFile(`${SOURCE_DIRECTORY}/page.js`, {
    WORKER_SOURCE: JSON.stringify(bundleFile(`${PDFJS_DIRECTORY}/legacy/build/pdf.worker.mjs`)),
    BASE64_BY_FILE_NAME: JSON.stringify(readBinaryFiles()),
  });
  return readFileSync(`${SOURCE_DIRECTORY}/page.html`, 'utf8')
    .replace('<!-- styles -->', () => `<style>${styles}</style>`)
    .replace('<!-- script -->', () => `<script>${script}</script>`);
}

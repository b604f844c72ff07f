// Usage: npm run build:pdf-page
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildPdfPage } from './buildPdfPage';

// The Android app's asset, and the browser preview's static file.
const OUTPUT_PATHS = ['assets/generated/pdf_page.html', 'dev/public/pdf_page.html'];

const html = buildPdfPage();
for (const outputPath of OUTPUT_PATHS) {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, html);
}

import path from 'node:path';
import { build } from 'esbuild';

/** Bundles `entryPath` into build/, resolving the @ import paths, and returns the output path. */
export async function bundleForNode(entryPath) {
  const outputPath = path.join('build', `${path.parse(entryPath).name}.mjs`);
  await build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    jsx: 'automatic',
    tsconfig: 'jsconfig.json',
  });
  return outputPath;
}

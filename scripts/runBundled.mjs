// Usage: node scripts/runBundled.mjs <entry path> [arguments of the entry]
import { pathToFileURL } from 'node:url';
import { bundleForNode } from './bundleForNode.mjs';

const [entryPath] = process.argv.splice(2, 1);
await import(pathToFileURL(await bundleForNode(entryPath)));

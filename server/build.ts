// Bundles src/ into dist/. Node keeps each module's source text on the heap, and V8 lets the heap
// grow to four times its live size, so every megabyte of unused source costs four of RSS.
import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

const OUTPUT_DIRECTORY = 'dist';
/** The large ES module packages that every server process loads. The rest load from node_modules. */
const BUNDLED_PACKAGES = ['kysely', 'libphonenumber-js', 'luxon', 'nodemailer', 'zod'];

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: [
    'src/main.ts',
    'src/threads/threadMain.ts',
    'src/cli/afterRestore.ts',
    'src/cli/createAdmin.ts',
    'src/cli/migrate.ts',
  ],
  outdir: OUTPUT_DIRECTORY,
  // src/paths.ts requires a flat output directory.
  entryNames: '[name]',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  bundle: true,
  splitting: true,
  external: Object.keys(packageJson.dependencies).filter(name => !BUNDLED_PACKAGES.includes(name)),
  // Identifiers are not minified, so that stack traces name the functions.
  minifyWhitespace: true,
  lineLimit: 120,
  sourcemap: true,
});

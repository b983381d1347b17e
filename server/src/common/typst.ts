import { join } from 'node:path';
import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { FONTS_DIRECTORY, TEMPLATES_DIRECTORY } from '../paths.js';

/** The number of renderings for which Typst keeps an unused layout result. */
const CACHE_MAX_AGE = 10;

let compiler: NodeCompiler | undefined;

async function getCompiler(): Promise<NodeCompiler> {
  // Imported on first use, because the threads of other tasks also load this module.
  const { NodeCompiler } = await import('@myriaddreamin/typst-ts-node-compiler');
  compiler ??= NodeCompiler.create({
    workspace: TEMPLATES_DIRECTORY,
    fontArgs: [{ fontPaths: [FONTS_DIRECTORY] }],
  });
  return compiler;
}

/** Returns a PDF. The template receives `content` as JSON, so none of it is evaluated as markup. */
export async function renderTemplate(
  fileName: string,
  content: unknown,
  { cacheMaxAge = CACHE_MAX_AGE }: { cacheMaxAge?: number } = {},
): Promise<Uint8Array> {
  const typst = await getCompiler();
  const pdf = typst.pdf({
    mainFilePath: join(TEMPLATES_DIRECTORY, fileName),
    inputs: { content: JSON.stringify(content) },
  });
  typst.evictCache(cacheMaxAge);
  return pdf;
}

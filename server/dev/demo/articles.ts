import type { Dependencies } from '../../src/dependencies.js';

export async function seedArticles(_dependencies: Dependencies): Promise<void> {}

import type { Dependencies } from '../../src/dependencies.js';

export async function seedDocuments(_dependencies: Dependencies): Promise<void> {}

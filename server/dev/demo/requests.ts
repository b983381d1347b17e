import type { Dependencies } from '../../src/dependencies.js';

export async function seedRequests(_dependencies: Dependencies): Promise<void> {}

import type { Dependencies } from '../../src/dependencies.js';

export async function seedEvents(_dependencies: Dependencies): Promise<void> {}

import type { Dependencies } from '../../src/dependencies.js';

export async function seedNews(_dependencies: Dependencies): Promise<void> {}

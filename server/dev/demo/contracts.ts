import type { Dependencies } from '../../src/dependencies.js';

export async function seedContracts(_dependencies: Dependencies): Promise<void> {}

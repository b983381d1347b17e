import type { Dependencies } from '../../src/dependencies.js';

export async function seedMemberships(_dependencies: Dependencies): Promise<void> {}

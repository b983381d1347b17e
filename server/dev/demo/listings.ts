import type { Dependencies } from '../../src/dependencies.js';

export async function seedListings(_dependencies: Dependencies): Promise<void> {}

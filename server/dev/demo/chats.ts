import type { Dependencies } from '../../src/dependencies.js';

export async function seedChats(_dependencies: Dependencies): Promise<void> {}

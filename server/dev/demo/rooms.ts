import type { Dependencies } from '../../src/dependencies.js';

export async function seedRooms(_dependencies: Dependencies): Promise<void> {}

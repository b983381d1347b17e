import { vi } from 'vitest';

// Each test file evaluates the project's modules again, and so gets its own test server.
vi.resetModules();

import { join } from 'node:path';

// This module is one level below the server's directory, both in src/ and in dist/.
const SERVER_DIRECTORY = join(import.meta.dirname, '..');

export const ENVIRONMENT_FILE = join(SERVER_DIRECTORY, '.env');
export const FONTS_DIRECTORY = join(SERVER_DIRECTORY, 'assets', 'fonts');
export const MIGRATIONS_DIRECTORY = join(SERVER_DIRECTORY, 'migrations');
export const TEMPLATES_DIRECTORY = join(SERVER_DIRECTORY, 'assets', 'templates');
export const THREAD_MAIN_FILE = join(SERVER_DIRECTORY, 'dist', 'threads', 'threadMain.js');

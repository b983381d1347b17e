import type { MapPlatform } from '../../src/platform/mapTypes';

export const mapPlatform: MapPlatform = {};

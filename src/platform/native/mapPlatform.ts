import type { MapPlatform } from '../mapTypes';

export const mapPlatform: MapPlatform = {};

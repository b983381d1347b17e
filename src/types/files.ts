import type { QueryParams, Schemas } from './api';

export type FileVariant = NonNullable<QueryParams<'downloadUpload'>['variant']>;
export type Upload = Schemas['Upload'];

/** `percent` is from 0 to 100. */
export type ProgressListener = (percent: number) => void;

import type { QueryParams, Schemas } from './api';

export type FileVariant = NonNullable<QueryParams<'downloadUpload'>['variant']>;
export type Upload = Schemas['Upload'];

/** `percent` is from 0 to 100. */
export type ProgressListener = (percent: number) => void;

export type LocalFile = { uri: string; name: string; mimeType: string };

/** `byteCount` is null when the file's provider does not report it. */
export type PickedFile = LocalFile & { byteCount: number | null };

/** `path` is relative to the API's base URL. */
export type RemoteFile = { path: string; name: string; mimeType: string };

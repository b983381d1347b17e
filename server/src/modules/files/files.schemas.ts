import * as z from 'zod';
import { idSchema } from '../../common/schemas.js';

export const UPLOAD_URL_PREFIX = '/uploads/';

const fileKindSchema = z.enum(['photo', 'pdf']).meta({ id: 'FileKind' });
export type FileKind = z.infer<typeof fileKindSchema>;

export const createUploadQuerySchema = z.object({ kind: fileKindSchema.default('photo') });

export const uploadSchema = z
  .object({
    id: idSchema,
    url: z.string().meta({ description: 'Relative to the API. Put it on a record to attach it' }),
  })
  .meta({ id: 'Upload' });
export type Upload = z.infer<typeof uploadSchema>;

/** Parses the `url` of an upload to its id. */
export const uploadUrlSchema = z
  .string()
  .startsWith(UPLOAD_URL_PREFIX)
  .meta({ description: 'The url that POST /uploads returned' })
  .transform(url => url.slice(UPLOAD_URL_PREFIX.length))
  .pipe(idSchema);

/** The query of every route that serves a stored file. */
export const storedFileQuerySchema = z.object({
  variant: z
    .enum(['full', 'thumbnail'])
    .default('full')
    .meta({ description: 'Only a photo has a thumbnail' }),
});
export type FileVariant = z.infer<typeof storedFileQuerySchema>['variant'];

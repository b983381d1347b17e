import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonResponse } from '../../common/openapi.js';
import { idParamsSchema } from '../../common/schemas.js';
import { FILE_UPLOAD_BODY } from '../../middleware/fileUpload.js';
import { STORED_FILE_RESPONSE } from './fileDownload.js';
import { createUploadQuerySchema, storedFileQuerySchema, uploadSchema } from './files.schemas.js';

export const fileOperations: RouteConfig[] = [
  {
    operationId: 'createUpload',
    description:
      'Returns 413 "file_too_large" or "upload_quota_exceeded", and 507 "server_storage_full". ' +
      'The codes of a 422, in fieldErrors.file, are not_a_photo, heic_unsupported, photo_damaged, ' +
      'too_many_pixels, side_too_long, not_a_pdf, pdf_damaged, pdf_no_pages, ' +
      'pdf_password_required and pdf_too_complex',
    method: 'post',
    path: '/uploads',
    request: { query: createUploadQuerySchema, body: FILE_UPLOAD_BODY },
    responses: {
      201: describeJsonResponse(
        'A photo, or a PDF from staff. It expires unless it is attached to a record',
        uploadSchema,
      ),
    },
  },
  {
    operationId: 'downloadUpload',
    description: 'For the uploader, until the file is attached. Its record serves it from then on',
    method: 'get',
    path: '/uploads/{id}',
    request: { params: idParamsSchema, query: storedFileQuerySchema },
    responses: { 200: STORED_FILE_RESPONSE },
  },
];

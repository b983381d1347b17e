import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonResponse } from '../../common/openapi.js';
import { idParamsSchema } from '../../common/schemas.js';
import { FILE_UPLOAD_BODY } from '../../middleware/fileUpload.js';
import { STORED_FILE_RESPONSE } from './fileDownload.js';
import { createUploadQuerySchema, storedFileQuerySchema, uploadSchema } from './files.schemas.js';

export const fileOperations: RouteConfig[] = [
  {
    operationId: 'createUpload',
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

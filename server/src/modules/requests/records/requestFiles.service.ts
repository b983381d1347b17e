import type { AuthenticatedUser } from '../../../common/access.js';
import { NotFoundError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import type { FileVariant } from '../../files/files.schemas.js';
import type { FileDownload, FileService } from '../../files/files.service.js';
import { listRequestEvents } from '../history/requestEvents.repository.js';
import { assertRequestVisible } from './requests.access.js';
import { findRequest } from './requests.repository.js';

export class RequestFileService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly fileService: FileService,
  ) {}

  async openPhoto(
    user: AuthenticatedUser,
    requestId: string,
    fileId: string,
    variant: FileVariant,
  ): Promise<FileDownload> {
    const request = await findRequest(this.dependencies.db, requestId);
    assertRequestVisible(user, requestId, request);
    if (!request.photoIds.includes(fileId)) {
      throw new NotFoundError('Photo', fileId);
    }
    return this.fileService.openFile(fileId, variant);
  }

  async openAttachment(
    user: AuthenticatedUser,
    requestId: string,
    fileId: string,
  ): Promise<FileDownload> {
    const { db } = this.dependencies;
    assertRequestVisible(user, requestId, await findRequest(db, requestId));
    const events = await listRequestEvents(db, [requestId]);
    if (!events.some(event => event.fileId === fileId)) {
      throw new NotFoundError('Attachment', fileId);
    }
    return this.fileService.openFile(fileId);
  }
}

import type { FileContent } from '../../adapters/fileStorage.js';
import { isStaff, type AuthenticatedUser } from '../../common/access.js';
import { addMilliseconds } from '../../common/dates.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  ValidationError,
} from '../../common/errors.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import { sectionSchema } from '../../common/schemas.js';
import { Semaphore } from '../../common/semaphore.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { SpooledFile } from '../../middleware/fileUpload.js';
import {
  GUEST_UPLOADS_PER_IP,
  UNATTACHED_UPLOAD_LIFETIME_MS,
  UPLOAD_PROCESSING_CONCURRENCY,
  UPLOADS_PER_GUEST,
  UPLOADS_PER_USER,
} from './files.limits.js';
import {
  deleteFileRows,
  expireUnattachedFiles,
  findFile,
  insertFile,
  listDeletedFileIds,
  lockUnattachedFiles,
  updateFileStatus,
  updateUploader,
  type FileRow,
} from './files.repository.js';
import {
  UPLOAD_URL_PREFIX,
  type FileKind,
  type FileVariant,
  type Upload,
} from './files.schemas.js';
import { assertCompletePdf } from './pdfValidation.js';
import { createPhotoVariants } from './photoProcessing.js';

const PURGE_BATCH_SIZE = 500;

const FILE_FORMATS = {
  photo: { extension: 'jpg', mediaType: 'image/jpeg' },
  pdf: { extension: 'pdf', mediaType: 'application/pdf' },
};

type StoredFile = Pick<FileRow, 'id' | 'name' | 'byteCount'>;
export type FileDownload = FileContent & { name: string; mediaType: string; etag: string };

function getStorageKey(fileId: string, variant: FileVariant): string {
  return `${fileId}-${variant}`;
}

/** The extension always matches the stored content, whatever the client called the file. */
function createFileName(uploadedName: string, kind: FileKind): string {
  const baseName = uploadedName.replace(/\.(jpe?g|png|webp|pdf)$/i, '').trim();
  return `${baseName || kind}.${FILE_FORMATS[kind].extension}`;
}

async function createVariants(
  kind: FileKind,
  content: Buffer,
): Promise<{ full: Buffer; thumbnail?: Buffer }> {
  if (kind === 'photo') {
    return createPhotoVariants(content);
  }
  assertCompletePdf(content);
  return { full: content };
}

/** Stores files. The module that owns a record authorises and serves the files attached to it. */
export class FileService {
  private readonly processingSemaphore = new Semaphore(UPLOAD_PROCESSING_CONCURRENCY);
  private readonly userLimiter: RateLimiter;
  private readonly guestLimiter: RateLimiter;
  private readonly guestIpLimiter: RateLimiter;

  constructor(private readonly dependencies: Dependencies) {
    this.userLimiter = new RateLimiter(dependencies.pool, UPLOADS_PER_USER);
    this.guestLimiter = new RateLimiter(dependencies.pool, UPLOADS_PER_GUEST);
    this.guestIpLimiter = new RateLimiter(dependencies.pool, GUEST_UPLOADS_PER_IP);
  }

  /** Checks access and rate limits. Call it before the request body is read. */
  async authorizeUpload(user: AuthenticatedUser, kind: FileKind, ipAddress: string): Promise<void> {
    if (kind === 'pdf' && !sectionSchema.options.some(section => isStaff(user, section))) {
      throw new ForbiddenError(`User ${user.id} is not staff, and cannot upload a PDF`);
    }
    if (user.isGuest) {
      await this.guestLimiter.countRequest(user.id);
      await this.guestIpLimiter.countRequest(ipAddress);
    } else {
      await this.userLimiter.countRequest(user.id);
    }
  }

  storeUpload(userId: string, kind: FileKind, file: SpooledFile): Promise<Upload> {
    const { db, clock, fileStorage } = this.dependencies;
    return this.processingSemaphore.runTask(async () => {
      const { full, thumbnail } = await createVariants(kind, await file.readContent());

      // The row comes first, so that the purge job also finds the content of an interrupted write.
      const id = await insertFile(db, {
        kind,
        name: createFileName(file.name, kind),
        byteCount: full.length,
        uploadedBy: userId,
        createdAt: clock.now(),
      });
      await fileStorage.writeFile(getStorageKey(id, 'full'), full);
      if (thumbnail) {
        await fileStorage.writeFile(getStorageKey(id, 'thumbnail'), thumbnail);
      }
      return { id, url: `${UPLOAD_URL_PREFIX}${id}` };
    });
  }

  /**
   * Claims the unattached uploads of `userId` for one record, and returns them in the order of
   * `fileIds`. Call it before inserting a row that references them. Any other id answers 409
   * "upload_expired", after which the client uploads the files again.
   */
  async attachFiles(
    transaction: Transaction,
    { userId, fileIds, kind }: { userId: string; fileIds: string[]; kind: FileKind },
  ): Promise<StoredFile[]> {
    if (fileIds.length === 0) {
      return [];
    }

    const rows = await lockUnattachedFiles(transaction, userId, fileIds);
    const files = fileIds.map(id => {
      const row = rows.find(candidate => candidate.id === id);
      if (!row) {
        throw new ConflictError('upload_expired', `User ${userId} has no unattached upload ${id}`);
      }
      return { id, name: row.name, byteCount: row.byteCount };
    });
    if (rows.length < fileIds.length || rows.some(row => row.kind !== kind)) {
      throw new ValidationError({
        files: { code: 'invalid', message: `Expected distinct uploads of kind "${kind}"` },
      });
    }

    await updateFileStatus(transaction, fileIds, 'attached');
    return files;
  }

  /** Opens an attached file. The caller has checked that the user may read its record. */
  async openFile(fileId: string, variant: FileVariant = 'full'): Promise<FileDownload> {
    const row = await findFile(this.dependencies.db, fileId);
    if (row?.status !== 'attached') {
      throw new NotFoundError('File', fileId);
    }
    return this.openVariant(row, variant);
  }

  /** Opens an upload of `userId` that is not attached yet. */
  async openUpload(userId: string, fileId: string, variant: FileVariant): Promise<FileDownload> {
    const row = await findFile(this.dependencies.db, fileId);
    if (row?.status !== 'uploaded' || row.uploadedBy !== userId) {
      throw new NotFoundError('Upload', fileId);
    }
    return this.openVariant(row, variant);
  }

  /**
   * Marks files for the purge job, so that a rollback loses no content. `transaction` must also
   * remove every reference to them.
   */
  deleteFiles(transaction: Transaction, fileIds: string[]): Promise<void> {
    return updateFileStatus(transaction, fileIds, 'deleted');
  }

  transferUserData(transaction: Transaction, fromUserId: string, toUserId: string): Promise<void> {
    return updateUploader(transaction, fromUserId, toUserId);
  }

  /** Removes deleted files and expired uploads. An interrupted run is completed by the next one. */
  async purgeFiles(): Promise<void> {
    const { db, clock, fileStorage } = this.dependencies;
    await expireUnattachedFiles(db, addMilliseconds(clock.now(), -UNATTACHED_UPLOAD_LIFETIME_MS));

    let fileIds: string[];
    do {
      fileIds = await listDeletedFileIds(db, PURGE_BATCH_SIZE);
      for (const fileId of fileIds) {
        await fileStorage.deleteFile(getStorageKey(fileId, 'full'));
        await fileStorage.deleteFile(getStorageKey(fileId, 'thumbnail'));
      }
      await deleteFileRows(db, fileIds);
    } while (fileIds.length === PURGE_BATCH_SIZE);
  }

  private async openVariant(row: FileRow, variant: FileVariant): Promise<FileDownload> {
    if (variant === 'thumbnail' && row.kind !== 'photo') {
      throw new NotFoundError('Thumbnail', row.id);
    }
    const storageKey = getStorageKey(row.id, variant);
    return {
      ...(await this.dependencies.fileStorage.openFile(storageKey)),
      name: row.name,
      mediaType: FILE_FORMATS[row.kind].mediaType,
      // The content of a storage key never changes.
      etag: `"${storageKey}"`,
    };
  }
}

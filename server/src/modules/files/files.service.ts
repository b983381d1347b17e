import type { FileContent } from '../../adapters/fileStorage.js';
import { addMilliseconds } from '../../common/dates.js';
import { ConflictError, NotFoundError, ValidationError } from '../../common/errors.js';
import { Semaphore } from '../../common/semaphore.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { SpooledFile } from '../../middleware/fileUpload.js';
import { UNATTACHED_UPLOAD_LIFETIME_MS, UPLOAD_PROCESSING_CONCURRENCY } from './files.limits.js';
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
import { createPhotoVariants } from './photoProcessing.js';

const PURGE_BATCH_SIZE = 500;

const FILE_FORMATS = {
  photo: { extension: 'jpg', mediaType: 'image/jpeg' },
  pdf: { extension: 'pdf', mediaType: 'application/pdf' },
};

type Variants = { full: Buffer; thumbnail?: Buffer };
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

/** Stores files. The module that owns a record authorises and serves the files attached to it. */
export class FileService {
  private readonly processingSemaphore = new Semaphore(UPLOAD_PROCESSING_CONCURRENCY);

  constructor(private readonly dependencies: Dependencies) {}

  /** `reserveBytes` receives the size to be stored, and can reject the upload. */
  storeUpload(
    userId: string,
    kind: FileKind,
    file: SpooledFile,
    reserveBytes?: (byteCount: number) => Promise<void>,
  ): Promise<Upload> {
    const { db, clock } = this.dependencies;
    return this.processingSemaphore.runTask(async () => {
      const { full, thumbnail } = await this.createVariants(kind, await file.readContent());
      await reserveBytes?.(full.length + (thumbnail?.length ?? 0));

      // The row comes first, so that the purge job also finds the content of an interrupted write.
      const id = await insertFile(db, {
        kind,
        name: createFileName(file.name, kind),
        byteCount: full.length,
        uploadedBy: userId,
        createdAt: clock.now(),
      });
      await this.writeVariants(id, { full, thumbnail });
      return { id, url: `${UPLOAD_URL_PREFIX}${id}` };
    });
  }

  /**
   * Claims the unattached uploads of `userId` for one record, and returns them in the order of
   * `fileIds`. Call it before inserting a row that references them. Any other id returns 409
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
    const { db, clock } = this.dependencies;
    await expireUnattachedFiles(db, addMilliseconds(clock.now(), -UNATTACHED_UPLOAD_LIFETIME_MS));

    let fileIds: string[];
    do {
      fileIds = await listDeletedFileIds(db, PURGE_BATCH_SIZE);
      for (const fileId of fileIds) {
        await this.deleteVariants(fileId);
      }
      await deleteFileRows(db, fileIds);
    } while (fileIds.length === PURGE_BATCH_SIZE);
  }

  private async createVariants(kind: FileKind, content: Buffer): Promise<Variants> {
    if (kind === 'photo') {
      return createPhotoVariants(content);
    }
    await this.dependencies.taskRunner.runTask('validatePdf', content);
    return { full: content };
  }

  private async writeVariants(fileId: string, { full, thumbnail }: Variants): Promise<void> {
    const { fileStorage } = this.dependencies;
    try {
      await fileStorage.writeFile(getStorageKey(fileId, 'full'), full);
      if (thumbnail) {
        await fileStorage.writeFile(getStorageKey(fileId, 'thumbnail'), thumbnail);
      }
    } catch (error) {
      // A partial file would hold the last bytes of a full disk until the upload expires.
      await this.deleteVariants(fileId);
      throw error;
    }
  }

  private async deleteVariants(fileId: string): Promise<void> {
    const { fileStorage } = this.dependencies;
    await fileStorage.deleteFile(getStorageKey(fileId, 'full'));
    await fileStorage.deleteFile(getStorageKey(fileId, 'thumbnail'));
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

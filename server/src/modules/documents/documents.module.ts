import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { AuthServices } from '../auth/auth.module.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { CertificateWarningService } from './certificateWarnings.service.js';
import { DocumentLifecycleService } from './documentLifecycle.service.js';
import { DocumentNotifier } from './documentNotifier.js';
import { createDocumentJobs } from './documents.jobs.js';
import { documentOperations } from './documents.openapi.js';
import { createDocumentsRouter } from './documents.routes.js';
import { DocumentService } from './documents.service.js';
import { SigningService } from './signing.service.js';

export type DocumentServices = {
  certificateWarningService: CertificateWarningService;
  documentLifecycleService: DocumentLifecycleService;
  documentService: DocumentService;
  signingService: SigningService;
};

export function createDocumentServices(
  dependencies: Dependencies,
  services: AuthServices & FileServices & MembershipServices & NotificationServices & UserServices,
): DocumentServices {
  const notifier = new DocumentNotifier(services);
  return {
    certificateWarningService: new CertificateWarningService(dependencies, services),
    documentLifecycleService: new DocumentLifecycleService(
      dependencies,
      services.fileService,
      notifier,
    ),
    documentService: new DocumentService(dependencies, services, notifier),
    signingService: new SigningService(dependencies, services, notifier),
  };
}

export const documentsModule: ApiModule = {
  routerFactories: [createDocumentsRouter],
  operations: documentOperations,
  createJobs: createDocumentJobs,
};

import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { AuthServices } from '../auth/auth.module.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { CertificateWarningService } from './certificateWarnings.service.js';
import { DocumentLifecycleService } from './documentLifecycle.service.js';
import { DocumentNotifier } from './documentNotifier.js';
import { createDocumentJobs } from './documents.jobs.js';
import { createDocumentsRouter } from './documents.routes.js';
import { DocumentService } from './documents.service.js';
import { SignedPdfService } from './signedPdfs.service.js';
import { SigningService } from './signing.service.js';

export function createDocumentsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: AuthServices & FileServices & MembershipServices & NotificationServices & UserServices,
) {
  const notifier = new DocumentNotifier(services);
  const certificateWarningService = new CertificateWarningService(dependencies, services);
  const signedPdfService = new SignedPdfService(dependencies, services.fileService, notifier);
  const documentService = new DocumentService(dependencies, services, notifier, signedPdfService);
  const signingService = new SigningService(dependencies, services, notifier, signedPdfService);
  return {
    services: {
      documentLifecycleService: new DocumentLifecycleService(
        dependencies,
        services.fileService,
        notifier,
      ),
      documentService,
      signingService,
    },
    routers: [createDocumentsRouter(middleware, documentService, signingService)],
    jobs: createDocumentJobs(certificateWarningService),
  };
}

export type DocumentServices = ReturnType<typeof createDocumentsModule>['services'];

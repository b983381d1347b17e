import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import { createDiscountsRouter } from './discounts/discounts.routes.js';
import { DiscountService } from './discounts/discounts.service.js';
import { SchedulePreviewService } from './previews.service.js';
import { BillingRunService, type BillingRunServices } from './runs/billingRuns.service.js';
import { RunNotifier } from './runs/runNotifier.js';
import { createScheduleJobs } from './schedules.jobs.js';
import { createSchedulesRouter } from './schedules.routes.js';
import { ScheduleService } from './schedules.service.js';

export function createSchedulesModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: BillingRunServices,
) {
  const scheduleService = new ScheduleService(dependencies, services);
  const discountService = new DiscountService(dependencies, services.pushService);
  const billingRunService = new BillingRunService(
    dependencies,
    services,
    new RunNotifier(dependencies, services),
  );
  return {
    services: { billingRunService, discountService, scheduleService },
    routers: [
      createSchedulesRouter(middleware, scheduleService, new SchedulePreviewService(dependencies)),
      createDiscountsRouter(middleware, discountService),
    ],
    jobs: createScheduleJobs(billingRunService),
  };
}

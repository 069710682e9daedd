import {
  purgeFailedTasksTask,
  purgeStalePushesTask,
  unlockAbandonedTasksTask,
} from './core/taskMaintenance.js';
import type { Task } from './core/taskQueue.js';
import { purgeExpiredCredentialsTask } from './modules/auth/credentialCleanup.service.js';
import {
  expireExtensionTask,
  resumeExtensionExpiryTask,
} from './modules/extensions/extensions.service.js';
import { redispatchJobTask } from './modules/offers/dispatch.service.js';
import { sweepJobsTask } from './modules/offers/jobSweep.service.js';
import { purgeOldOffersTask } from './modules/offers/offerCleanup.service.js';
import { sendPushesTask } from './modules/push/push.service.js';

export const MODULE_TASKS: Task[] = [
  redispatchJobTask,
  sweepJobsTask,
  expireExtensionTask,
  resumeExtensionExpiryTask,
  sendPushesTask,
  purgeExpiredCredentialsTask,
  purgeOldOffersTask,
  unlockAbandonedTasksTask,
  purgeFailedTasksTask,
  purgeStalePushesTask,
];

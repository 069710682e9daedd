import type { authUsers } from '../auth/auth.model.js';
import type { WorkerRow } from './workers.model.js';
import type { Worker } from './workers.validation.js';

interface WorkerAccount {
  worker: WorkerRow;
  authUser: typeof authUsers.$inferSelect;
}

export function isProfileComplete(worker: WorkerRow): boolean {
  return worker.name !== '' && worker.skills.length > 0;
}

export function serializeWorker({ worker, authUser }: WorkerAccount): Worker {
  return {
    id: worker.id,
    authUserId: authUser.id,
    email: authUser.email,
    name: worker.name,
    skills: worker.skills,
    radiusKm: worker.radiusKm,
    status: worker.status,
    lastLat: worker.lastLat,
    lastLng: worker.lastLng,
    lastSeenAt: worker.lastSeenAt,
    ratingAvg: worker.ratingAvg,
    ratingCount: worker.ratingCount,
    isAlertingEnabled: worker.isAlertingEnabled,
    isProfileComplete: isProfileComplete(worker),
    isSuspended: worker.isSuspended,
    createdAt: worker.createdAt,
  };
}

import { METERS_PER_DEGREE, toRadians, type Coordinates } from '../../core/geo.js';
import { calculateSubtotal } from '../invoices/billing.js';
import type { JobRow } from '../jobs/jobs.model.js';
import { serializeJobCategory } from '../jobs/jobs.serializer.js';
import type { OfferRow } from './offers.model.js';
import type { Offer } from './offers.validation.js';

const GRID_CELL_METERS = 500;

/** Returns the centre of the cell that holds `degrees`, on an axis from -limit to limit. */
function snapToCell(degrees: number, limit: number, metersPerDegree: number): number {
  const cellCount = Math.max(1, Math.round((2 * limit * metersPerDegree) / GRID_CELL_METERS));
  const cellDegrees = (2 * limit) / cellCount;
  const cellIndex = Math.min(cellCount - 1, Math.floor((degrees + limit) / cellDegrees));
  return Number(((cellIndex + 0.5) * cellDegrees - limit).toFixed(6));
}

/** A fixed grid, because random offsets would average out to the site over several offers. */
function getApproximateLocation(site: Coordinates): Coordinates {
  const lat = snapToCell(site.lat, 90, METERS_PER_DEGREE);
  return { lat, lng: snapToCell(site.lng, 180, METERS_PER_DEGREE * Math.cos(toRadians(lat))) };
}

/** An overdue offer counts as expired even before its timer has stored that. */
export function getEffectiveResponse(offer: OfferRow, now: Date): OfferRow['response'] {
  return offer.response === 'pending' && offer.expiresAt <= now ? 'expired' : offer.response;
}

export function serializeOffer(offer: OfferRow, job: JobRow, now: Date): Offer {
  return {
    id: offer.id,
    jobId: offer.jobId,
    workerId: offer.workerId,
    sentAt: offer.sentAt,
    expiresAt: offer.expiresAt,
    expiresInMs: Math.max(0, offer.expiresAt.getTime() - now.getTime()),
    response: getEffectiveResponse(offer, now),
    distanceKm: offer.distanceKm,
    estimatedSubtotal: calculateSubtotal(job, job.estMinutes),
    currency: job.currency,
    approximateLocation: getApproximateLocation(job),
    category: serializeJobCategory(job),
    addressArea: job.addressArea,
    scheduledAt: job.scheduledAt,
    estMinutes: job.estMinutes,
    instructions: job.instructions,
    requirements: job.requirements,
  };
}

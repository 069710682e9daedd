import Joi from 'joi';

import type { Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';
import type { ApiSchemas, Ticket } from '@/types/models';

import { formatDay } from './dateFormats';
import { countCharacters } from './text';

export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_DESCRIPTION_LENGTH = 2000;
const MIN_DESCRIPTION_LENGTH = 10;

export const TICKET_CATEGORIES: Ticket['category'][] = ['site_issue', 'payment', 'app', 'other'];

export const APPEARANCE_BY_CATEGORY: Record<Ticket['category'], { label: string; icon: IconName }> =
  {
    site_issue: { label: 'Site issue', icon: 'warning' },
    payment: { label: 'Payment', icon: 'card' },
    app: { label: 'App', icon: 'phone-portrait' },
    other: { label: 'Other', icon: 'help-circle' },
  };

export const BADGE_BY_TICKET_STATE: Record<
  Ticket['state'],
  { label: string; icon: IconName; tone: Tone }
> = {
  open: { label: 'Open', icon: 'ellipse-outline', tone: 'primary' },
  in_progress: { label: 'In progress', icon: 'time-outline', tone: 'warning' },
  resolved: { label: 'Resolved', icon: 'checkmark', tone: 'success' },
  closed: { label: 'Closed', icon: 'lock-closed-outline', tone: 'neutral' },
};

export const ticketDescriptionSchema = Joi.string()
  .trim()
  // The backend stores line breaks as LF.
  .replace(/\r\n?/g, '\n')
  .custom((description: string, helpers) => {
    const length = countCharacters(description);
    if (length < MIN_DESCRIPTION_LENGTH) {
      return helpers.error('string.empty');
    }
    return length > MAX_DESCRIPTION_LENGTH ? helpers.error('string.max') : description;
  })
  .messages({
    'string.empty': `Enter at least ${MIN_DESCRIPTION_LENGTH} characters`,
    'string.max': `Use at most ${MAX_DESCRIPTION_LENGTH} characters`,
  });

/** Holds no street or coordinates, so it can stay cached after the job has ended. */
export interface JobSummary {
  id: string;
  categoryName: string;
  icon: IconName;
  addressArea: string;
  scheduledAt: string;
}

export function summarizeJob({
  id,
  category,
  addressArea,
  scheduledAt,
}: ApiSchemas['Job']): JobSummary {
  return { id, categoryName: category.name, icon: category.icon, addressArea, scheduledAt };
}

export function formatJobTitle({ categoryName, addressArea }: JobSummary): string {
  return `${categoryName} · ${addressArea}`;
}

export function formatJobSummary(job: JobSummary): string {
  return `${formatJobTitle(job)} · ${formatDay(job.scheduledAt)}`;
}

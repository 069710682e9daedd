import Joi from 'joi';

import type { Worker } from '@/types/models';

import { createTextSchema } from './textSchema';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;
const MAX_NAME_LENGTH = 100;

export type ProfileFormValues = Pick<Worker, 'name' | 'skills' | 'radiusKm'>;

export const profileSchema = Joi.object<ProfileFormValues>({
  name: createTextSchema(MAX_NAME_LENGTH).messages({
    'string.empty': 'Enter your name',
    'string.max': `Use at most ${MAX_NAME_LENGTH} characters`,
  }),
  skills: Joi.array().min(1).messages({ 'array.min': 'Choose at least one skill' }),
  radiusKm: Joi.number().integer().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
});

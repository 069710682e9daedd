import Joi from 'joi';

import { countCharacters } from './text';

/** Trimmed text of at most `maxLength` code points. Joi's own `max` counts UTF-16 units. */
export function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom((text: string, helpers) =>
      countCharacters(text) > maxLength ? helpers.error('string.max') : text,
    );
}

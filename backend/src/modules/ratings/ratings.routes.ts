import { createRouter } from '../../core/router.js';

export const ratingRoutes = createRouter();

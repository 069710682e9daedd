import { createRouter } from '../../core/router.js';

export const availabilityRoutes = createRouter();

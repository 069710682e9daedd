import { createRouter } from '../../core/router.js';

export const payoutRoutes = createRouter();

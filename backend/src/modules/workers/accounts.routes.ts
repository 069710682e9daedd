import { createRouter } from '../../core/router.js';

export const accountRoutes = createRouter();

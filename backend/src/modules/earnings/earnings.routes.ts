import { createRouter } from '../../core/router.js';

export const earningsRoutes = createRouter();

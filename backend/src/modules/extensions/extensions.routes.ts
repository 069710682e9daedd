import { createRouter } from '../../core/router.js';

export const extensionRoutes = createRouter();

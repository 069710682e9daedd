import { createRouter } from '../../core/router.js';

export const chatRoutes = createRouter();

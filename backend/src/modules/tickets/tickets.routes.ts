import { createRouter } from '../../core/router.js';

export const ticketRoutes = createRouter();

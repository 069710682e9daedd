import { createRouter } from '../../core/router.js';

export const backOfficeTicketRoutes = createRouter();

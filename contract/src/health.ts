import { done } from './fields';
import { defineRoutes } from './route';

export const healthRoutes = defineRoutes({
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 when the server and its database are ready',
    access: 'anyone',
    response: done,
  },
});

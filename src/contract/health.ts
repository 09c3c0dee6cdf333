import { z } from 'zod';
import { defineRoute } from './route';

export const getHealth = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the process can reach its database',
  isPublic: true,
  response: z.object({ status: z.literal('ok') }),
});

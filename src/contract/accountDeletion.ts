import { emptyResponseSchema } from './common';
import { defineRoute } from './route';

export const deleteAccount = defineRoute({
  method: 'DELETE',
  path: '/me',
  summary: "Delete the caller's account and everything in it",
  response: emptyResponseSchema,
});

import { z } from 'zod';
import { personSchema } from './people';
import { defineRoute } from './route';
import { USER_ROLES } from './users';

export const DISCOVER_RADIUS_KM = 500;

const nearbyPersonSchema = z.object({
  person: personSchema,
  distanceKm: z.int(),
  /** The center of the 0.05° grid cell that contains the saved location, which only its owner sees. */
  area: z.object({ lat: z.number(), lon: z.number() }),
});
export type NearbyPerson = z.infer<typeof nearbyPersonSchema>;

export const listNearbyPeople = defineRoute({
  method: 'GET',
  path: '/discover',
  summary: "List the opted-in adults nearest to the caller's saved location",
  query: z.object({ role: z.enum(USER_ROLES).optional() }),
  response: z.object({ people: z.array(nearbyPersonSchema) }),
});

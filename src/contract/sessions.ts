import { z } from 'zod';
import {
  createTextSchema,
  errorResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';
import { sessionSchema } from './sessionSchema';

export const MAX_UNACKNOWLEDGED_WRITES = 200;

/** The server's version of a session. */
const remoteSessionSchema = z.object({
  id: idSchema,
  /** Null is a tombstone. */
  session: sessionSchema.nullable(),
  /** Set only by the server; increases with every write. */
  updatedAt: timestampSchema,
  deviceName: z.string(),
});
export type RemoteSession = z.infer<typeof remoteSessionSchema>;

const writeMetadataSchema = z.object({
  writeId: idSchema,
  /** The `updatedAt` that this edit started from; null if the session has never synced. */
  baseUpdatedAt: timestampSchema.nullable(),
  /** Earlier writes of this device whose responses were lost. This write contains their changes. */
  unacknowledgedWriteIds: z.array(idSchema).max(MAX_UNACKNOWLEDGED_WRITES),
  device: z.object({ id: idSchema, name: createTextSchema(200) }),
});
export type WriteMetadata = z.infer<typeof writeMetadataSchema>;

const writeResultSchema = z.object({
  /** The timestamp that this write received. */
  updatedAt: timestampSchema,
  /** Set when the write was a repeat and another device has written since. */
  newerVersion: remoteSessionSchema.nullable(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

/** Body of the 409 response to a session write. */
export const conflictResponseSchema = errorResponseSchema.extend({
  current: remoteSessionSchema,
});

export const putSession = defineRoute({
  method: 'PUT',
  path: '/sessions/:id',
  summary: "Create or replace one of the caller's sessions",
  params: idParamsSchema,
  body: writeMetadataSchema.extend({ session: sessionSchema }),
  response: writeResultSchema,
});

export const deleteSession = defineRoute({
  method: 'DELETE',
  path: '/sessions/:id',
  summary: "Replace one of the caller's sessions with a tombstone",
  params: idParamsSchema,
  body: writeMetadataSchema,
  response: writeResultSchema,
});

const optionalCountSchema = z.int().nullable();

/** A session with the values that the server derives from it. */
const sessionDetailSchema = sessionSchema.extend({
  userId: idSchema,
  /** These four describe the first stage, and are null without one. */
  faceCode: z.string().nullable(),
  distanceM: optionalCountSchema,
  arrowsPerEnd: optionalCountSchema,
  plannedEnds: optionalCountSchema,
  total: z.int(),
  xCount: optionalCountSchema,
  tenCount: optionalCountSchema,
  nineCount: optionalCountSchema,
  arrowCount: z.int(),
  average: z.number().nullable(),
  groupCenter: z.object({ x: z.number(), y: z.number() }).nullable(),
  isRankable: z.boolean(),
  updatedAt: timestampSchema,
});
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

export const getSession = defineRoute({
  method: 'GET',
  path: '/sessions/:id',
  summary: "Get one of the caller's sessions with its totals",
  params: idParamsSchema,
  response: sessionDetailSchema,
});

export const listSessionChanges = defineRoute({
  method: 'GET',
  path: '/sessions',
  summary:
    "List the caller's sessions and tombstones written after a cursor, oldest write first",
  query: pageQuerySchema,
  response: z.object({
    changes: z.array(remoteSessionSchema),
    /** Pass this to the next call, also after the last page. */
    cursor: z.string(),
    hasMore: z.boolean(),
  }),
});

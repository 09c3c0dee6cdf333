import { z } from 'zod';
import { ATTENDANCE_STATUSES } from '../archery/club/attendance';
import {
  CLUB_LIMITS,
  clubParamsSchema,
  createdResponseSchema,
  monthSchema,
} from './clubs';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  emptyResponseSchema,
  idSchema,
} from './common';
import { defineRoute } from './route';

const eventParamsSchema = clubParamsSchema.extend({ eventId: idSchema });
const occurrenceParamsSchema = eventParamsSchema.extend({ date: dateSchema });
export type OccurrenceParams = z.infer<typeof occurrenceParamsSchema>;

/** `EventSchedule` describes the time and the dates. */
export const eventDetailsSchema = z.object({
  title: createRequiredTextSchema(80),
  location: createTextSchema(120).trim(),
  /** Null for the whole club. */
  teamId: idSchema.nullable(),
  startTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  firstDate: dateSchema,
  lastDate: dateSchema.nullable(),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

const eventBodySchema = eventDetailsSchema.refine(
  ({ firstDate, lastDate }) => lastDate === null || lastDate >= firstDate,
  { path: ['lastDate'], error: 'must not be before firstDate' },
);

const eventSchema = eventDetailsSchema.extend({
  id: idSchema,
  canceledDates: z.array(dateSchema),
});
export type ClubEvent = z.infer<typeof eventSchema>;

export const listEvents = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/events',
  summary:
    'List the events that run in `month`, or without it all from last month on (member)',
  params: clubParamsSchema,
  query: z.object({ month: monthSchema.optional() }),
  response: z.object({ events: z.array(eventSchema) }),
});

export const createEvent = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/events',
  summary: 'Create a single or weekly event (admin, coach)',
  params: clubParamsSchema,
  body: eventBodySchema,
  response: createdResponseSchema,
});

export const updateEvent = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId/events/:eventId',
  summary: 'Change an event on all of its dates (admin, coach)',
  params: eventParamsSchema,
  body: eventBodySchema,
  response: emptyResponseSchema,
});

export const deleteEvent = defineRoute({
  method: 'DELETE',
  path: '/clubs/:clubId/events/:eventId',
  summary: 'Delete an event and its attendance (admin, coach)',
  params: eventParamsSchema,
  response: emptyResponseSchema,
});

export const setOccurrenceCancellation = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId/events/:eventId/dates/:date/cancellation',
  summary: 'Cancel or restore one date of an event (admin, coach)',
  params: occurrenceParamsSchema,
  body: z.object({ isCanceled: z.boolean() }),
  response: emptyResponseSchema,
});

const attendanceMarkSchema = z.object({
  memberId: idSchema,
  /** Null for a deleted account. */
  name: z.string().nullable(),
  status: z.enum(ATTENDANCE_STATUSES),
});
export type AttendanceMark = z.infer<typeof attendanceMarkSchema>;

export const getAttendance = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/events/:eventId/dates/:date/attendance',
  summary:
    "Get one date's marks: all for an admin or coach, otherwise the caller's own",
  params: occurrenceParamsSchema,
  response: z.object({ marks: z.array(attendanceMarkSchema) }),
});

const markChangeSchema = z.object({
  memberId: idSchema,
  previousStatus: z.enum(ATTENDANCE_STATUSES),
  status: z.enum(ATTENDANCE_STATUSES),
});
export type MarkChange = z.infer<typeof markChangeSchema>;

export const markAttendance = defineRoute({
  method: 'PATCH',
  path: '/clubs/:clubId/events/:eventId/dates/:date/attendance',
  summary: "Merge marks into one date's attendance (admin, coach)",
  params: occurrenceParamsSchema,
  body: z.object({
    changes: z.array(markChangeSchema).min(1).max(CLUB_LIMITS.maxMembers),
  }),
  response: emptyResponseSchema,
});

import { z } from 'zod';

/** Lowercased, as PostgreSQL returns it, so that ids compare with `===`. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** UTC, as `Date.prototype.toISOString` writes it. The year range and the length exclude values that PostgreSQL rejects or rounds. */
export const timestampSchema = z.iso
  .datetime()
  .max(24)
  .regex(/^(19|2\d)/);

/** A calendar date (YYYY-MM-DD) without a time zone. */
export const dateSchema = z.iso.date().regex(/^(19|2\d)/);

export const emptyResponseSchema = z.object({});

/** PostgreSQL can store neither NUL nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Free text typed by a user. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');
}

/** Free text that is trimmed and must not be blank. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).trim().min(1);
}

export const pageQuerySchema = z.object({
  cursor: createTextSchema(300).optional(),
});

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorDetailSchema = z.object({
  /** Translation key, such as `errors.notFound`. */
  key: z.string(),
  /** Interpolation values for the translation. */
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** Path of the invalid field, such as `body.session.notes`. */
  field: z.string().optional(),
  /** Technical description for API clients and logs; the app never shows it. */
  message: z.string(),
});
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorResponseSchema = z.object({ error: errorDetailSchema });

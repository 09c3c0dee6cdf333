import { z } from 'zod';
import { roundByCode } from '../archery/rounds';
import { BOW_TYPES, type Session } from '../archery/session';
import { createSession, finishSession } from '../archery/sessionEditing';
import { listDeclaredScoreExcesses } from '../archery/sessionViolation';
import { sessionSchema } from '../contract/sessionSchema';
import { toCalendarDate } from '../i18n/formatters';

export const paperScoreSchema = sessionSchema.shape.declaredScore
  .unwrap()
  .extend({ roundCode: z.string(), bowType: z.enum(BOW_TYPES), date: z.date() })
  .superRefine((values, context) => {
    const { stages } = roundByCode(values.roundCode);
    for (const { name, maximum } of listDeclaredScoreExcesses(values, stages)) {
      context.addIssue({
        code: 'too_big',
        origin: 'number',
        path: [name],
        maximum,
      });
    }
  });
export type PaperScore = z.infer<typeof paperScoreSchema>;

export function createPaperSession(
  { roundCode, bowType, date, ...declaredScore }: PaperScore,
  id: string,
  createdAt: string,
): Session {
  const session = createSession({
    id,
    origin: 'paper',
    roundCode,
    bowType,
    shotDate: toCalendarDate(date),
    startedAt: createdAt,
  });
  return finishSession({ ...session, declaredScore }, createdAt);
}

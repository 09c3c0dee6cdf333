import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as createUuid, v7 as createOrderedUuid } from 'uuid';
import { z } from 'zod';
import {
  BOW_TYPES,
  MAX_END_COUNT,
  type BowType,
  type Stage,
} from '../../archery/session';
import { createSession, setSighter } from '../../archery/sessionEditing';
import type { SessionSummary } from '../../archery/sessionSummary';
import { countPlannedEnds } from '../../archery/stages';
import { stageSchema } from '../../contract/sessionSchema';
import { toCalendarDate } from '../../i18n/formatters';
import { createGuestCard, guestSetupSchema } from '../../transfer/guestCards';
import {
  useBowSetupChoice,
  type BowSetupChoice,
} from '../analysis/useBowSetupChoice';
import { useAccount, useUser } from '../useAccount';
import { useSchemaForm } from '../useSchemaForm';

const DEFAULT_ROUND_CODE = 'wa720_70';
const DEFAULT_STAGE: Stage = {
  faceCode: 'wa122',
  distance: 30,
  unit: 'm',
  arrowsPerEnd: 6,
  plannedEnds: 6,
};

const commonFields = {
  bowType: z.enum(BOW_TYPES),
  date: z.date(),
  startsWithSighters: z.boolean(),
  guests: z.array(guestSetupSchema),
};

const newSessionSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonFields,
    kind: z.literal('round'),
    roundCode: z.string(),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('practice'),
    stages: z
      .array(stageSchema)
      .refine(stages => countPlannedEnds(stages) <= MAX_END_COUNT),
  }),
]);

type NewSessionValues = z.infer<typeof newSessionSchema>;
export type NewSessionForm = UseFormReturn<NewSessionValues>;

function getInitialStage(recentSessions: SessionSummary[]): Stage {
  const practice = recentSessions.find(
    summary => summary.roundCode === null && summary.stageCount === 1,
  );
  if (!practice?.faceCode || !practice.unit || !practice.arrowsPerEnd) {
    return DEFAULT_STAGE;
  }
  const { faceCode, distance, unit, arrowsPerEnd, plannedEndCount } = practice;
  return {
    faceCode,
    distance,
    unit,
    arrowsPerEnd,
    plannedEnds: plannedEndCount,
  };
}

/** Repeats the archer's last round, practice and bow. */
function getInitialValues(
  recentSessions: SessionSummary[],
  profileBowType: BowType,
): NewSessionValues {
  const [lastSession] = recentSessions;
  return {
    kind: lastSession?.roundCode === null ? 'practice' : 'round',
    roundCode:
      recentSessions.find(summary => summary.roundCode)?.roundCode ??
      DEFAULT_ROUND_CODE,
    stages: [getInitialStage(recentSessions)],
    bowType: lastSession?.bowType ?? profileBowType,
    date: new Date(),
    startsWithSighters: false,
    guests: [],
  };
}

export function useNewSession(recentSessions: SessionSummary[]): {
  form: NewSessionForm;
  setupChoice: BowSetupChoice;
  startSession(): Promise<void>;
} {
  const navigation = useNavigation();
  const { sessions } = useAccount();
  const { user } = useUser();
  const form = useSchemaForm(
    newSessionSchema,
    getInitialValues(recentSessions, user.bowType),
  );
  const setupChoice = useBowSetupChoice(form.watch('bowType'), recentSessions);

  const startSession = form.handleSubmit(values => {
    const session = createSession({
      id: createUuid(),
      bowType: values.bowType,
      bowSetupId: setupChoice.selectedSetup?.id,
      shaftMm: setupChoice.selectedSetup?.shaftMm,
      shotDate: toCalendarDate(values.date),
      startedAt: new Date().toISOString(),
      ...(values.kind === 'round'
        ? { roundCode: values.roundCode }
        : { stages: values.stages }),
    });
    const guestCards = values.guests.map(guest =>
      createGuestCard(session, guest, createOrderedUuid()),
    );
    for (const card of [session, ...guestCards]) {
      sessions.saveSession(setSighter(card, values.startsWithSighters));
    }
    navigation.dispatch(
      StackActions.replace('Scoring', { sessionId: session.id }),
    );
  });

  return { form, setupChoice, startSession };
}

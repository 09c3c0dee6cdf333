import fc from 'fast-check';
import {
  buildDeclaredSession,
  buildFinishedSession,
  buildRoundSession,
  enterArrows,
} from '../../../test/sessionFactory';
import { roundByCode } from '../../archery/rounds';
import { BOW_TYPES, DISTANCE_UNITS } from '../../archery/session';
import { setSighter } from '../../archery/sessionEditing';
import { countPlannedArrows } from '../../archery/stages';
import type { TrainingData } from '../../transfer/backup/backupFormat';

const ROUND_CODES = [
  'wa720_70',
  'york',
  'wa18_triple',
  'nfaa_300',
  'ifaa_field',
  'asa_3d_20',
];

const id = fc.uuid({ version: 4 });
const bowType = fc.constantFrom(...BOW_TYPES);
const date = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2026-06-13'),
    noInvalidDate: true,
  })
  .map(value => value.toISOString().slice(0, 10));
const coordinate = fc
  .integer({ min: -120_000, max: 120_000 })
  .map(value => value / 99_991);
const notes = fc.string({ unit: fc.constantFrom(...'a "\\\n\r\u2028,=김я🏹') });

const session = fc
  .record({
    round: fc.constantFrom(...ROUND_CODES.map(roundByCode)),
    inputs: fc.array(
      fc.oneof(fc.constant('M'), fc.record({ x: coordinate, y: coordinate })),
      { maxLength: 80, size: 'max' },
    ),
    details: fc.record({
      id,
      bowType,
      notes,
      shotDate: date,
      bowSetupId: fc.option(id),
    }),
    hostSessionId: id,
  })
  .chain(({ round, inputs, details, hostSessionId }) => {
    const arrows = inputs.slice(0, countPlannedArrows(round.stages));
    return fc.constantFrom(
      buildFinishedSession(round.code, arrows, details),
      buildFinishedSession(round.code, arrows, {
        ...details,
        origin: 'guest',
        guest: { name: 'Bo', hostSessionId },
      }),
      buildDeclaredSession(round.code, { total: arrows.length }, details),
      enterArrows(
        setSighter(buildRoundSession(round.code, details), true),
        arrows,
      ),
    );
  });

const bowSetup = fc.record({
  id,
  bowType,
  name: fc.constantFrom('68" Hoyt', '실내용'),
  shaftMm: fc.constantFrom(null, 5.5, 9.3),
  eyeToSightCm: fc.constantFrom(null, 90),
  sightMarks: fc.array(
    fc.record({
      distance: fc.integer({ min: 5, max: 100 }),
      unit: fc.constantFrom(...DISTANCE_UNITS),
      reading: coordinate,
    }),
    { maxLength: 1 },
  ),
});

export const trainingDataArbitrary: fc.Arbitrary<TrainingData> = fc.record({
  sessions: fc.uniqueArray(session, {
    selector: value => value.id,
    maxLength: 5,
  }),
  bowSetups: fc.uniqueArray(bowSetup, {
    selector: value => value.id,
    maxLength: 3,
  }),
  counterDays: fc.uniqueArray(
    fc.record({ date, arrowCount: fc.integer({ min: 1, max: 500 }) }),
    { selector: value => value.date },
  ),
});

import type { Kysely, Transaction } from 'kysely';
import type { AuthTables } from '../auth/tables';
import type { BillingTables } from '../billing/tables';
import type { ClubsTables } from '../clubs/tables';
import type { CoachTables } from '../coach/tables';
import type { CompetitionsTables } from '../competitions/tables';
import type { CounterTables } from '../counter/tables';
import type { EquipmentTables } from '../equipment/tables';
import type { FeedTables } from '../feed/tables';
import type { MediaTables } from '../media/tables';
import type { ModerationTables } from '../moderation/tables';
import type { ProfilesTables } from '../profiles/tables';
import type { RankingsTables } from '../rankings/tables';
import type { SessionsTables } from '../sessions/tables';
import type { SystemTables } from '../system/tables';
import type { UsersTables } from '../users/tables';

export type Tables = SystemTables &
  AuthTables &
  UsersTables &
  SessionsTables &
  CounterTables &
  EquipmentTables &
  CoachTables &
  RankingsTables &
  BillingTables &
  MediaTables &
  FeedTables &
  ProfilesTables &
  ModerationTables &
  ClubsTables &
  CompetitionsTables;

/** A transaction is assignable to this type too. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

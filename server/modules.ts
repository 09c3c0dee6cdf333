import { authModule } from './auth/module';
import { billingModule } from './billing/module';
import { clubsModule } from './clubs/module';
import { coachModule } from './coach/module';
import { competitionsModule } from './competitions/module';
import { counterModule } from './counter/module';
import { equipmentModule } from './equipment/module';
import { feedModule } from './feed/module';
import { mediaModule } from './media/module';
import { moderationModule } from './moderation/module';
import { profilesModule } from './profiles/module';
import { rankingsModule } from './rankings/module';
import type { ServerModule } from './serverModule';
import { sessionsModule } from './sessions/module';
import { systemModule } from './system/module';
import { usersModule } from './users/module';

/** Hooks run in this order. */
export const SERVER_MODULES: readonly ServerModule[] = [
  systemModule,
  authModule,
  usersModule,
  sessionsModule,
  counterModule,
  equipmentModule,
  coachModule,
  rankingsModule,
  billingModule,
  mediaModule,
  feedModule,
  profilesModule,
  moderationModule,
  clubsModule,
  competitionsModule,
];

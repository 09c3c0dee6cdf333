import type { ServerModule } from '../serverModule';
import { removeUserFromClubs } from './accountDeletion';
import { attendanceRoutes } from './calendar/attendanceRoutes';
import { eventRoutes } from './calendar/eventRoutes';
import { clubRoutes } from './clubRoutes';
import { assignmentRoutes } from './coaching/assignmentRoutes';
import { squadRoutes } from './coaching/squadRoutes';
import { duesRoutes } from './dues/duesRoutes';
import { invitationRoutes } from './members/invitationRoutes';
import { joinRequestRoutes } from './members/joinRequestRoutes';
import { memberRoutes } from './members/memberRoutes';
import { clubOperatorCommands } from './operatorCommands';
import { teamRoutes } from './teams';

export const clubsModule: ServerModule = {
  routes: [
    ...clubRoutes,
    ...teamRoutes,
    ...invitationRoutes,
    ...joinRequestRoutes,
    ...memberRoutes,
    ...eventRoutes,
    ...attendanceRoutes,
    ...duesRoutes,
    ...assignmentRoutes,
    ...squadRoutes,
  ],
  operatorCommands: clubOperatorCommands,
  onAccountDelete: removeUserFromClubs,
};

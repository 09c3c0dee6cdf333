import { CalendarScreen } from './calendar/CalendarScreen';
import { EventFormScreen } from './calendar/EventFormScreen';
import { EventScreen } from './calendar/EventScreen';
import { ClubFormScreen, NewClubScreen } from './ClubFormScreen';
import { AssignmentFormScreen } from './coaching/AssignmentFormScreen';
import { AssignmentScreen } from './coaching/AssignmentScreen';
import { AssignmentsScreen } from './coaching/AssignmentsScreen';
import { SquadScreen } from './coaching/SquadScreen';
import { BillFormScreen } from './dues/BillFormScreen';
import { DueLogScreen } from './dues/DueLogScreen';
import { DuesScreen } from './dues/DuesScreen';
import { MemberDuesScreen } from './dues/MemberDuesScreen';
import { JoinClubScreen } from './JoinClubScreen';
import { InvitationScreen } from './members/InvitationScreen';
import { MemberFormScreen } from './members/MemberFormScreen';
import { MemberImportScreen } from './members/MemberImportScreen';
import { MemberScreen } from './members/MemberScreen';
import { MembersScreen } from './members/MembersScreen';
import { TeamScreen } from './members/TeamScreen';
import { TeamsScreen } from './members/TeamsScreen';
import { withClub } from './withClub';

export const clubScreens = {
  NewClub: NewClubScreen,
  JoinClub: JoinClubScreen,
  EditClub: withClub(ClubFormScreen),
  ClubInvitation: withClub(InvitationScreen),
  ClubMembers: withClub(MembersScreen),
  ClubMember: withClub(MemberScreen),
  MemberForm: withClub(MemberFormScreen),
  MemberImport: withClub(MemberImportScreen),
  ClubTeams: withClub(TeamsScreen),
  ClubTeam: withClub(TeamScreen),
  ClubCalendar: withClub(CalendarScreen),
  ClubEvent: withClub(EventScreen),
  EventForm: withClub(EventFormScreen),
  ClubDues: withClub(DuesScreen),
  BillForm: withClub(BillFormScreen),
  MemberDues: withClub(MemberDuesScreen),
  DueLog: withClub(DueLogScreen),
  ClubAssignments: withClub(AssignmentsScreen),
  ClubAssignment: withClub(AssignmentScreen),
  AssignmentForm: withClub(AssignmentFormScreen),
  ClubSquad: withClub(SquadScreen),
};

import { requestToJoin } from '../../src/contract/clubJoining';
import {
  getRoster,
  setMemberVerification,
  type Member,
} from '../../src/contract/clubMembers';
import { runOperatorCommand } from '../../server/operator/operatorCommand';
import { signInAccount } from '../server/apiClient';
import { setUpClub } from '../server/clubSetup';
import type { Demo } from './demoAccounts';

export interface DemoClub {
  clubId: string;
  teamIds: Record<'juniors' | 'matchTeam' | 'improvers', string>;
  members: Member[];
}

// prettier-ignore
const JUNIOR_NAMES = [
  'Alfie Brooks', 'Amara Nwosu', 'Ben Hartley', 'Chloé Martin', 'Daisy Hartley', 'Eli Goldberg',
  'Freya Doyle', 'Hassan Malik', 'Isla Reid', 'Jun Park', 'Leo Costa', 'Mina Malik', 'Noah Evans',
  'Ruby Chen', 'Theo Walsh',
];
const MATCH_TEAM_ARCHER_COUNT = 6;

export async function seedMembers({
  server,
  logins,
  archers,
}: Demo): Promise<DemoClub> {
  const club = await setUpClub(logins.admin, {
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const { clubId } = club;
  const teamIds = {
    juniors: await club.addTeam('Juniors'),
    matchTeam: await club.addTeam('Match team'),
    improvers: await club.addTeam('Improvers'),
  };
  await runOperatorCommand(server.context, ['verify-club', clubId]);

  const verifiedIds = [await club.addAccount(logins.coach, { role: 'coach' })];
  for (const archer of [
    logins.athlete,
    ...archers.slice(0, MATCH_TEAM_ARCHER_COUNT),
  ]) {
    verifiedIds.push(
      await club.addAccount(archer, { teamId: teamIds.matchTeam }),
    );
  }
  for (const memberId of verifiedIds) {
    await logins.admin.call(setMemberVerification, {
      params: { clubId, memberId },
      body: { isVerified: true },
    });
  }
  for (const archer of [
    logins.beginner,
    ...archers.slice(MATCH_TEAM_ARCHER_COUNT),
  ]) {
    await club.addAccount(archer, { teamId: teamIds.improvers });
  }
  await club.addAccount(logins.referee, { role: 'referee' });
  for (const [index, name] of JUNIOR_NAMES.entries()) {
    await club.addUnlinkedMember(name, {
      teamId: teamIds.juniors,
      email: `${name.split(' ')[1]?.toLowerCase()}.family@example.org`,
      membershipNumber: `J${201 + index}`,
    });
  }

  const applicant = await signInAccount(server.url, 'applicant', {
    displayName: 'Sam Whitlock',
  });
  await applicant.call(requestToJoin, { params: { clubId } });
  const { members } = await logins.admin.call(getRoster, {
    params: { clubId },
  });
  return { clubId, teamIds, members };
}

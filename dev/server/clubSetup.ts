import { acceptInvitation } from '../../src/contract/clubJoining';
import {
  addMember,
  EMPTY_MEMBER_DETAILS,
  updateMember,
  type MemberDetails,
} from '../../src/contract/clubMembers';
import {
  createClub,
  createTeam,
  type ClubDetails,
} from '../../src/contract/clubs';
import type { AccountClient } from './apiClient';

/** Builds a club through the routes, for demo data, tests and benchmarks. Methods resolve to ids. */
export interface ClubSetup {
  clubId: string;
  ownerMemberId: string;
  invitationCode: string;
  addTeam(name: string): Promise<string>;
  /** Joins with the club's code; the owner then applies `details`. */
  addAccount(
    account: AccountClient,
    details?: Partial<MemberDetails>,
  ): Promise<string>;
  addUnlinkedMember(
    name: string,
    details?: Partial<MemberDetails>,
  ): Promise<string>;
}

export async function setUpClub(
  owner: AccountClient,
  clubDetails: Partial<ClubDetails> = {},
): Promise<ClubSetup> {
  const club = await owner.call(createClub, {
    body: {
      name: 'Ashdown Bowmen',
      currency: 'GBP',
      timeZone: 'Europe/London',
      ...clubDetails,
    },
  });
  const params = { clubId: club.id };
  const invitationCode = club.invitationCode ?? '';

  return {
    clubId: club.id,
    ownerMemberId: club.memberId,
    invitationCode,
    async addTeam(name) {
      return (await owner.call(createTeam, { params, body: { name } })).id;
    },
    async addAccount(account, details) {
      const { memberId } = await account.call(acceptInvitation, {
        body: { code: invitationCode },
      });
      if (details) {
        await owner.call(updateMember, {
          params: { ...params, memberId },
          body: details,
        });
      }
      return memberId;
    },
    async addUnlinkedMember(name, details) {
      const body = { ...EMPTY_MEMBER_DETAILS, name, ...details };
      return (await owner.call(addMember, { params, body })).id;
    },
  };
}

import {
  createCompetitionClub,
  type CompetitionClub,
} from '../../competitionFactory';
import { setUpTestServer } from '../harness';

/** One server and one club for a test file. Both objects are filled before the first test. */
export function setUpCompetitionClub() {
  const server = setUpTestServer();
  const club = {} as CompetitionClub;
  beforeAll(async () =>
    Object.assign(club, await createCompetitionClub(server.signUp)),
  );
  return { server, club };
}

import { normalizeText } from '../../../src/contract/searchText';

export interface Person {
  name: string;
  email: string;
  membershipNumber: string;
  teamName: string | null;
}

type Identity = Record<keyof Person, string>;

function getIdentity(person: Person): Identity {
  return {
    // Sorted words make "Okafor, Maya" equal to "Maya Okafor".
    name: normalizeText(person.name.replaceAll(',', ' ').replaceAll('’', "'"))
      .split(' ')
      .sort()
      .join(' '),
    email: normalizeText(person.email),
    // A spreadsheet drops the leading zeros of a number.
    membershipNumber: normalizeText(person.membershipNumber).replace(/^0+/, ''),
    teamName: normalizeText(person.teamName ?? ''),
  };
}

function isShared(first: string, second: string): boolean {
  return first !== '' && first === second;
}

function isCompatible(first: string, second: string): boolean {
  return first === '' || second === '' || first === second;
}

function hasNoConflict(first: Identity, second: Identity): boolean {
  return (
    isCompatible(first.membershipNumber, second.membershipNumber) &&
    isCompatible(first.email, second.email)
  );
}

/** Tests of whether two namesakes are one person, from the strongest evidence to the weakest. */
const MATCH_RULES: ((first: Identity, second: Identity) => boolean)[] = [
  (first, second) =>
    first.membershipNumber === second.membershipNumber &&
    first.email === second.email,
  (first, second) => isShared(first.membershipNumber, second.membershipNumber),
  (first, second) =>
    hasNoConflict(first, second) && isShared(first.email, second.email),
  hasNoConflict,
];

/** Pairs of index and identity, sorted so that the order of a file's rows cannot change the matching. */
function listIdentities(people: Person[]): [number, Identity][] {
  return [...people.map(getIdentity).entries()].sort(
    ([, first], [, second]) =>
      first.membershipNumber.localeCompare(second.membershipNumber) ||
      first.email.localeCompare(second.email) ||
      first.teamName.localeCompare(second.teamName),
  );
}

/**
 * Returns the indexes of the `people` who are not among `members`. Each member matches one person
 * at most, so a list that names two namesakes gives two members however often it is imported.
 */
export function findNewPeople(people: Person[], members: Person[]): number[] {
  const unmatchedMembersByName = new Map<string, Identity[]>();
  for (const [, identity] of listIdentities(members)) {
    const namesakes = unmatchedMembersByName.get(identity.name) ?? [];
    namesakes.push(identity);
    unmatchedMembersByName.set(identity.name, namesakes);
  }
  const unmatchedPeople = new Map(listIdentities(people));

  function removeMatches(isMatch: (typeof MATCH_RULES)[number]): void {
    for (const [personIndex, person] of unmatchedPeople) {
      const namesakes = unmatchedMembersByName.get(person.name) ?? [];
      const matchIndex = namesakes.findIndex(member => isMatch(person, member));
      if (matchIndex >= 0) {
        namesakes.splice(matchIndex, 1);
        unmatchedPeople.delete(personIndex);
      }
    }
  }

  for (const isMatch of MATCH_RULES) {
    // The team only breaks ties, because members change teams.
    removeMatches(
      (person, member) =>
        person.teamName === member.teamName && isMatch(person, member),
    );
    removeMatches(isMatch);
  }
  return [...people.keys()].filter(index => unmatchedPeople.has(index));
}

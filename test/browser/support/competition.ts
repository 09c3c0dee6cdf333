import {
  createCompetitionClub,
  type CompetitionClub,
} from '../../competitionFactory';
import { test as base, expect } from './fixtures';
import type { Phone } from './phone';

export const test = base.extend<{ club: CompetitionClub }>({
  club: async ({ createAccount }, provideFixture) =>
    provideFixture(await createCompetitionClub(createAccount)),
});

export async function openCompetitionList(phone: Phone) {
  await phone.openTab('Club');
  await phone.tapButton(/^Competitions/);
}

export async function openCompetition(phone: Phone) {
  await openCompetitionList(phone);
  await phone.tapButton(/^Winter Open/);
}

export async function chooseMenuAction(phone: Phone, label: string) {
  await phone.tapButton('More actions');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: label })
    .click();
}

/** `arrowName` is such as "Arrow 1: 10". */
export async function tapArrow(
  phone: Phone,
  endNumber: number,
  arrowName: string,
) {
  await phone
    .getByTestId(`end-${endNumber}`)
    .getByRole('button', { name: arrowName })
    .click();
}

/** Each expected row is its texts joined by spaces. */
export async function expectStandings(
  phone: Phone,
  expectedRows: (string | RegExp)[],
) {
  await expect(phone.getByTestId('standing')).toHaveText(expectedRows, {
    useInnerText: true,
  });
}

export { expect };

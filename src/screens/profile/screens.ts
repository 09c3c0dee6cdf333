import { PersonScreen } from './PersonScreen';

export const profileScreens = { Person: PersonScreen };

import { findColumnIndex } from './nameMatching';

export const MEMBER_FIELDS = [
  'name',
  'lastName',
  'email',
  'phone',
  'membershipNumber',
  'teamName',
  'role',
] as const;
export type MemberField = (typeof MEMBER_FIELDS)[number];

/** The column index of each field. `name` holds the whole name unless `lastName` has a column too. */
export type MemberColumns = Record<MemberField, number | null>;

/** Headings in the app's languages, most specific first. */
// prettier-ignore
const HEADINGS = {
  fullName: [
    'full name', 'member name', 'archer name', 'nom complet', 'nombre completo', 'nome completo',
    'ad soyad', 'adı soyadı', 'nama lengkap', 'ФИО', '氏名', '姓名', '성명',
  ],
  firstName: ['first name', 'first names', 'forename', 'forenames', 'given name', 'first', 'Vorname', 'prénom', 'nama depan'],
  lastName: [
    'last name', 'surname', 'family name', 'last', 'Nachname', 'Familienname', 'nom de famille', 'apellidos',
    'apellido', 'cognome', 'sobrenome', 'apelido', 'soyad', 'soyadı', 'nama belakang', 'фамилия',
  ],
  name: ['name', 'nom', 'nombre', 'nome', 'ad', 'adı', 'isim', 'nama', 'имя', '名前', '이름'],
  email: [
    'email', 'email address', 'mail', 'E-Mail-Adresse', 'adresse e-mail', 'courriel', 'correo', 'correo electrónico',
    'e-posta', 'surel', 'почта', 'эл. почта', 'メール', 'メールアドレス', '邮箱', '电子邮件', '이메일',
  ],
  phone: [
    'phone', 'phone number', 'mobile', 'mobile number', 'telephone', 'tel', 'Telefon', 'teléfono', 'telefone',
    'telepon', 'телефон', '電話番号', '电话', '전화번호',
  ],
  membershipNumber: [
    'membership number', 'membership no', 'member number', 'member no', 'member ID', 'AGB number', 'AGB no',
    'Mitgliedsnummer', 'licence', 'licencia', 'número de socio', 'tessera', 'üye no', 'nomor anggota',
    'членский номер', '会員番号', '会员编号', '회원번호',
  ],
  teamName: [
    'team', 'squad', 'group', 'section', 'Mannschaft', 'Gruppe', 'équipe', 'groupe', 'equipo', 'equipa', 'grupo',
    'squadra', 'takım', 'tim', 'команда', 'группа', 'チーム', '队伍', '팀',
  ],
  role: ['role', 'Rolle', 'rol', 'ruolo', 'função', 'peran', 'роль', '役割', '角色', '역할'],
};

/** Beside a first name, "Name" is the last name; beside a last name, it is the first name. */
function matchNameColumns(
  headings: string[],
): Pick<MemberColumns, 'name' | 'lastName'> {
  const fullName = findColumnIndex(headings, HEADINGS.fullName);
  const firstName = findColumnIndex(headings, HEADINGS.firstName);
  const lastName = findColumnIndex(headings, HEADINGS.lastName);
  const name = findColumnIndex(headings, HEADINGS.name);
  if (fullName !== null) {
    return { name: fullName, lastName: null };
  }
  return firstName === null
    ? { name, lastName }
    : { name: firstName, lastName: lastName ?? name };
}

export function matchMemberColumns(headings: string[]): MemberColumns {
  return {
    ...matchNameColumns(headings),
    email: findColumnIndex(headings, HEADINGS.email),
    phone: findColumnIndex(headings, HEADINGS.phone),
    membershipNumber: findColumnIndex(headings, HEADINGS.membershipNumber),
    teamName: findColumnIndex(headings, HEADINGS.teamName),
    role: findColumnIndex(headings, HEADINGS.role),
  };
}

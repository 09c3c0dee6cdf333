import fc from 'fast-check';
import { listCallWords, parseCall } from '../../archery/call';
import { faceByCode, FACES } from '../../archery/faces';
import { LANGUAGES } from '../../contract/users';

function parseToLabels(text: string, language = 'en', faceCode = 'wa122') {
  const scores = parseCall(text, language, faceByCode(faceCode));
  return (
    scores?.map(({ value, isX }) => (isX ? 'X' : value || 'M')).join(' ') ??
    null
  );
}

test.each([
  ['en', 'X ten nine eight seven six five four three two one miss'],
  ['tr', 'iks on dokuz sekiz yedi altı beş dört üç iki bir karavana'],
  ['ko', '엑스 십 구 팔 칠 육 오 사 삼 이 일 미스'],
  ['ko', '엑스 열 아홉 여덟 일곱 여섯 다섯 넷 셋 둘 하나 영'],
  ['ja', 'エックス 十 九 八 七 六 五 四 三 二 一 ミス'],
  ['ja', 'えっくすじゅうきゅうはちななろくごよんさんにいちはずれ'],
  ['zh', 'X十九八七六五四三二一脱靶'],
  ['de', 'X zehn neun acht sieben sechs fünf vier drei zwei eins daneben'],
  ['fr', 'X dix neuf huit sept six cinq quatre trois deux un manqué'],
  ['es', 'equis diez nueve ocho siete seis cinco cuatro tres dos uno fallo'],
  ['it', 'ics dieci nove otto sette sei cinque quattro tre due uno mancato'],
  ['pt', 'xis dez nove oito sete seis cinco quatro três dois um errou'],
  ['ru', 'икс десять девять восемь семь шесть пять четыре три два один промах'],
  [
    'id',
    'eks sepuluh sembilan delapan tujuh enam lima empat tiga dua satu meleset',
  ],
])('reads every score in %s: %s', (language, text) => {
  expect(parseToLabels(text, language)).toBe('X 10 9 8 7 6 5 4 3 2 1 M');
});

test.each([
  ['en', 'X ten nine nine eight miss', 'X 10 9 9 8 M'],
  ['en', '10 9 9', '10 9 9'],
  ['en', '1099', '10 9 9'],
  ['en', '101010', '10 10 10'],
  ['en', '10:9', '10 9'],
  ['en', '10:99', '10 9 9'],
  ['en', '10,998', '10 9 9 8'],
  ['en', '1,099', '10 9 9'],
  ['en', '10-9-8', '10 9 8'],
  ['en', 'ex', 'X'],
  ['en', 'XX10', 'X X 10'],
  ['en', 'Nine, ate, for, to, won.', '9 8 4 2 1'],
  ['en', '9 0 M', '9 M M'],
  ['ja', 'Ｘ　１０、９。', 'X 10 9'],
  ['ja', '10点9点', '10 9'],
  ['ja', 'ジュウ キュウ', '10 9'],
  ['ja', 'テン 9', '10 9'],
  ['zh', '十环，9环', '10 9'],
  ['ko', '십점 구점 0점', '10 9 M'],
  ['ko', '십구팔', '10 9 8'],
  ['tr', 'İKİ ALTI Iska', '2 6 M'],
  ['ru', 'Десятка, четверка', '10 4'],
  ['fr', 'dix-neuf', '10 9'],
  ['fr', '19 8', '10 9 8'],
  ['zh', '198', '10 9 8'],
  ['pt-BR', 'dez', '10'],
])('reads the %s transcript %s as %s', (language, text, expected) => {
  expect(parseToLabels(text, language)).toBe(expected);
});

test.each([
  '',
  ' , ',
  'banana',
  'ten nine please',
  'often',
  'forex',
  'nineteen',
  '19',
  '11',
  '90',
  '100',
  '9:00',
  '10:09',
  'diez',
  'constructor',
])('refuses "%s"', text => {
  expect(parseToLabels(text)).toBeNull();
});

test('refuses an oversized transcript', () => {
  expect(parseToLabels('9'.repeat(10_000))).toBeNull();
});

test.each([
  ['agb122_5zone', 'nine eight'],
  ['agb122_5zone', '10'],
  ['agb122_5zone', 'X'],
  ['wa40_triple', 'ten five'],
  ['wa_3d', 'nine'],
  ['wa122', 'eleven'],
  ['wa122', 'hit'],
])('refuses a score that %s lacks: %s', (faceCode, text) => {
  expect(parseToLabels(text, 'en', faceCode)).toBeNull();
});

test.each([
  ['wa_3d', 'en', '1110', '11 10'],
  ['asa_3d', 'en', 'twelve', '12'],
  ['asa_3d', 'id', 'dua belas', '12'],
  ['wa_3d', 'tr', 'on bir on', '11 10'],
  ['wa_3d', 'zh', '十一八', '11 8'],
  ['gukgung', 'ko', '관중 불 관중', '1 M 1'],
  ['puta', 'en', 'hit miss', '1 M'],
])("reads %s's own scores in %s", (faceCode, language, text, expected) => {
  expect(parseToLabels(text, language, faceCode)).toBe(expected);
});

test('an X is worth 5 on the NFAA indoor face', () => {
  expect(parseCall('X', 'en', faceByCode('nfaa5'))).toEqual([
    { value: 5, isX: true },
  ]);
});

test.each(LANGUAGES)('each hint word in %s reads as its own key', language => {
  for (const face of FACES) {
    const actual = listCallWords(language, face).map(word =>
      parseCall(word, language, face),
    );
    expect(actual).toEqual(face.keys.map(({ value, isX }) => [{ value, isX }]));
  }
});

test('any text gives null or only scores of the face', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789xm :十九') });
  fc.assert(
    fc.property(
      text,
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom(...FACES.map(face => face.code)),
      (call, language, faceCode) => {
        const face = faceByCode(faceCode);
        for (const score of parseCall(call, language, face) ?? []) {
          expect(face.keys).toContainEqual(expect.objectContaining(score));
        }
      },
    ),
    { seed: 4, numRuns: 1000 },
  );
});

/** Each entry lists the spellings of one call, separated by `|`. The first is the usual one. */
export interface CallVocabulary {
  /** The values 1 to 12, in order. */
  numbers: string[];
  x: string;
  miss: string;
  /** For faces that score only hit or miss. */
  hit: string;
  /** A word for "points" that may follow a number. */
  unit?: string;
  /** The digits n for which "ten, n" is also the language's word for 10 + n. */
  teenDigits?: string;
}

function splitNumbers(text: string): string[] {
  return text.split(', ');
}

// Later spellings include the homophones that recognizers write.
export const CALL_VOCABULARIES = new Map<string, CallVocabulary>(
  Object.entries({
    en: {
      numbers: splitNumbers(
        'one|won, two|to|too, three, four|for|fore, five, six, seven, eight|ate, nine, ten, eleven, twelve',
      ),
      x: 'X|ex|eggs|inner ten',
      miss: 'miss|missed|mis|ms|em|zero|nought',
      hit: 'hit',
    },
    tr: {
      numbers: splitNumbers(
        'bir, iki, üç, dört, beş, altı, yedi, sekiz, dokuz, on, on bir|onbir, on iki|oniki',
      ),
      x: 'iks|ix|eks',
      miss: 'karavana|ıska|sıfır',
      hit: 'isabet|vurdu',
      teenDigits: '3456789',
    },
    ko: {
      numbers: splitNumbers(
        '일|하나, 이|둘, 삼|셋, 사|넷, 오|다섯, 육|륙|여섯, 칠|일곱, 팔|여덟, 구|아홉|나인, 십|열|텐, 십일|열하나, 십이|열둘',
      ),
      x: '엑스|액스|엑스텐',
      miss: '미스|엠|영|공|빵|빗나감|불',
      hit: '관중|명중',
      unit: '점',
      teenDigits: '3456789',
    },
    ja: {
      numbers: splitNumbers(
        '一|いち, 二|に, 三|さん, 四|よん|し, 五|ご, 六|ろく, 七|なな|しち, 八|はち, 九|きゅう|きゅー|く, 十|じゅう|じゅー|じゅってん|テン, 十一|じゅういち, 十二|じゅうに',
      ),
      x: 'エックス|インナーテン',
      miss: 'ミス|エム|ゼロ|零|れい|外れ|はずれ',
      hit: '的中|当たり|中り|あたり',
      unit: '点',
      teenDigits: '3456789',
    },
    zh: {
      numbers: splitNumbers(
        '一|幺, 二|两, 三, 四, 五, 六, 七, 八, 九, 十, 十一, 十二',
      ),
      x: '内十|内10|叉|艾克斯|埃克斯',
      miss: '脱靶|脫靶|未中|没中|零|〇',
      hit: '命中|中',
      unit: '环|環|分',
      teenDigits: '3456789',
    },
    de: {
      numbers: splitNumbers(
        'eins, zwei|zwo, drei, vier, fünf|fuenf, sechs, sieben, acht, neun, zehn, elf, zwölf',
      ),
      x: 'X|ix|iks|Innenzehn',
      miss: 'Fehlschuss|daneben|vorbei|Fehler|null',
      hit: 'Treffer',
    },
    fr: {
      numbers: splitNumbers(
        'un|une, deux, trois, quatre, cinq, six, sept|set, huit, neuf, dix, onze, douze',
      ),
      x: 'X|ixe|ix|iks|croix|mouche',
      miss: 'manqué|manquée|manquer|raté|ratée|rater|paille|zéro',
      hit: 'touché|touchée|toucher',
      teenDigits: '789',
    },
    es: {
      numbers: splitNumbers(
        'uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce',
      ),
      x: 'equis',
      miss: 'fallo|fallada|nulo|nula|fuera|cero|eme',
      hit: 'acierto|impacto',
    },
    it: {
      numbers: splitNumbers(
        'uno, due, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici, dodici',
      ),
      x: 'ics|ix',
      miss: 'mancato|mancata|fuori|nullo|zero|emme',
      hit: 'colpito',
    },
    pt: {
      numbers: splitNumbers(
        'um|uma, dois|duas, três, quatro, cinco, seis|meia, sete, oito, nove, dez, onze, doze',
      ),
      x: 'xis|mosca',
      miss: 'erro|errou|falha|falhou|fora|zero',
      hit: 'acerto|acertou',
    },
    ru: {
      numbers: splitNumbers(
        'один|единица, два|двойка, три|тройка, четыре|четвёрка, пять|пятёрка, шесть|шестёрка, семь|семёрка, восемь|восьмёрка, девять|девятка, десять|десятка, одиннадцать, двенадцать',
      ),
      // The single letters are Cyrillic.
      x: 'икс|х|крест',
      miss: 'промах|мимо|ноль|нуль|м',
      hit: 'попадание|попал|попала',
    },
    id: {
      numbers: splitNumbers(
        'satu, dua, tiga, empat, lima, enam, tujuh, delapan, sembilan, sepuluh, sebelas, dua belas',
      ),
      x: 'eks',
      miss: 'meleset|luput|nol|kosong',
      hit: 'kena',
    },
  }),
);

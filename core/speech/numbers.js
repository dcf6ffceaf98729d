const DIGITS = 'ling2 yi1 er4 san1 si4 wu3 liu4 qi1 ba1 jiu3'.split(' ');
const PLACES = [
  [1e8, 'yi4'],
  [1e4, 'wan4'],
  [1e3, 'qian1'],
  [100, 'bai3'],
  [10, 'shi2'],
];
// 一 changes its tone before a place, and 二 gives way to 两.
const LEADING_COUNTS = {
  1: {yi4: 'yi2', wan4: 'yi2', qian1: 'yi4', bai3: 'yi4', shi2: ''},
  2: {yi4: 'liang3', wan4: 'liang3', qian1: 'liang3'},
};
const POINT = 'dian3';
const PER_CENT = ['bai3', 'fen1', 'zhi1'];
const LONGEST_AMOUNT = 9;

export const NUMBER_SYLLABLES = [
  ...DIGITS,
  ...PLACES.map(([, name]) => name),
  ...PER_CENT,
  POINT,
  'yi2',
  'liang3',
];

export const sayDigits = digits => [...digits].map(digit => DIGITS[digit]);

const sayAmount = (amount, isLeading = true) => {
  const place = PLACES.find(([size]) => amount >= size);
  if (!place) {
    return [DIGITS[amount]];
  }
  const [size, name] = place;
  const count = Math.floor(amount / size);
  const rest = amount % size;
  const leadingCount = isLeading ? LEADING_COUNTS[count]?.[name] : undefined;
  return [
    leadingCount ?? sayAmount(count, isLeading),
    name,
    rest > 0 && rest < size / 10 && DIGITS[0],
    rest > 0 && sayAmount(rest, false),
  ]
    .flat()
    .filter(Boolean);
};

/** "25", "1,000", "3.5" and "40%" as amounts; "007" and phone numbers by digit. */
export const sayNumber = text => {
  const [whole, fraction] = text.replace(/[,%]/g, '').split('.');
  const isCode = /^0\d/.test(whole) || whole.length > LONGEST_AMOUNT;
  return [
    ...(text.endsWith('%') ? PER_CENT : []),
    ...(isCode ? sayDigits(whole) : sayAmount(Number(whole))),
    ...(fraction ? [POINT, ...sayDigits(fraction)] : []),
  ];
};

import {NUMBER_SYLLABLES} from './numbers.js';

// Letters and borrowed English words, in the nearest syllables of Mandarin.
const SOUNDS = new Map(
  Object.entries({
    a: 'ei1',
    b: 'bi4',
    c: 'xi1',
    d: 'di4',
    e: 'yi4',
    f: 'ai2 fu5',
    g: 'ji4',
    h: 'ei2 chi5',
    i: 'ai4',
    j: 'zhei4',
    k: 'kei4',
    l: 'ai2 lou5',
    m: 'ai2 mu5',
    n: 'en1',
    o: 'ou1',
    p: 'pi4',
    q: 'ke5 you4',
    r: 'a4 er5',
    s: 'ai2 si5',
    t: 'ti4',
    u: 'you1',
    v: 'wei1',
    w: 'da2 bu5 liu5',
    x: 'ai2 ke5 si5',
    y: 'wai1',
    z: 'zei4',
    α: 'a1 er2 fa3',
    β: 'bei4 ta3',
    γ: 'ga1 ma3',
    π: 'pai4',
    bug: 'ba4 ge5',
    call: 'kao4',
    emo: 'yi1 mou1',
    get: 'gai4 te5',
    high: 'hai1',
    hold: 'hou4',
    low: 'lou4',
  }).map(([written, said]) => [written, said.split(' ')]),
);

/** Syllables that a text may need although no entry has them. */
export const SPELLING_SYLLABLES = [
  ...new Set([...[...SOUNDS.values()].flat(), ...NUMBER_SYLLABLES]),
];

export const sayLetters = letters =>
  SOUNDS.get(letters) ??
  [...letters].flatMap(letter => SOUNDS.get(letter) ?? []);

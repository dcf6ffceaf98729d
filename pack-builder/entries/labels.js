import {unique} from '../collections.js';

const USAGE = [
  ['Internet slang', /^(internet|text messaging|fandom|online) slang$|^ACG$/i],
  ['slang', /^([\w ]+ )?slang$/i],
  ['colloquial', /^(coll\.?|colloq\.|colloquial|informal)$/i],
  [
    'vulgar',
    /^((mildly|very) )?(vulgar|obscene|expletive|swear word|(used as a )?curse word|(taboo|multipurpose) curse)$/i,
  ],
  [
    'offensive',
    /^((often|usually|highly|now|very|potentially|\w+ or) )?(offensive|(ethnic |religious )?slur|insult|insulting term)$/i,
  ],
  [
    'derogatory',
    /^((now|usually|usu\.|mostly|chiefly) )*(derog\.?|derogatory|pejorative|term of abuse)$/i,
  ],
  [
    'often derogatory',
    /^(often|sometimes|also|possibly|\w+ or) (derog\.|derogatory|pejorative)$|^derogatory or \w+$/,
  ],
  ['figurative', /^(fig\.|figurative(ly)?)$/i],
  ['idiom', /^(idiom|idiomatic)$/i],
  ['old', /^(old|dated)$/i],
  ['archaic', /^(arch\.|archaic|classical( Chinese)?)$/i],
  ['humorous', /^(jocular|humorous)$/i],
  ['euphemism', /^euphemis(m|tic)$/i],
  ['onomatopoeia', /^(onom\.|onomatopoeia)$/i],
  ['Taiwan', /^(Tw|(chiefly )?Taiwan|Taiwanese Mandarin)$/],
  ['Hong Kong', /^(HK|(chiefly )?Hong Kong)$/],
  ['mainland', /^(chiefly )?Mainland( China)?$/],
  ['mathematics', /^math(\.|ematics)$/],
];

const PLAIN = new Set(
  `literary, dialect, Cantonese, loanword, bound form, formal, polite, honorific, humble,
  neologism, historical, proverb, rare, attributive, transitive, intransitive, countable,
  by extension, literally, specifically, Mandarin, or in compounds, computing, chemistry,
  organic chemistry, inorganic chemistry, biochemistry, medicine, TCM,
  traditional Chinese medicine, pharmacology, pathology, physiology, anatomy, physics,
  Buddhism, Christianity, Catholicism, Protestantism, religion, sports, botany, zoology,
  biology, geology, astronomy, meteorology, military, music, law, finance, economics,
  accounting, linguistics, grammar, electronics, geometry, statistics, gaming, psychology,
  ideophonic, philosophy, politics, education`.split(/,\s+/),
);

const labelOf = text =>
  PLAIN.has(text) ? text : USAGE.find(([, pattern]) => pattern.test(text))?.[0];

const BRACKETS_AT_EITHER_END = /^(\([^()]*\)\s*)+|(\s+\([^()]*\))+$/g;

/** Takes known labels out of the brackets at either end: `(coll., of food) bland`. */
export const extractLabels = definition => {
  const labels = [];
  const keepUnknown = (_, inside) => {
    const parts = inside.split(', ');
    const found = parts.map(labelOf);
    labels.push(...found.filter(Boolean));
    const rest = parts.filter((part, index) => !found[index]);
    return rest.length > 0 ? `(${rest.join(', ')})` : '';
  };
  const text = definition
    .replace(BRACKETS_AT_EITHER_END, run =>
      run.replace(/\(([^()]*)\)/g, keepUnknown),
    )
    .replace(/\s+/g, ' ')
    .trim();
  return text ? {text, labels: unique(labels)} : {text: definition, labels: []};
};

export const LABEL_OF_REGISTER = {
  internet: 'Internet slang',
  slang: 'slang',
  colloquial: 'colloquial',
};

export const registerOf = labels =>
  Object.keys(LABEL_OF_REGISTER).find(register =>
    labels.includes(LABEL_OF_REGISTER[register]),
  ) ?? (labels.includes('vulgar') ? 'slang' : 'standard');

// Older entries carry no label, and say it in their wording instead.
const OBSCENE =
  /[Ff]uck|\b(cunt|twat|nigger|faggot|whore|slut|asshole|dickhead|bitch|(bull)?shit|wank(er)?|jerk off|blow ?job)s?\b|(^|; )(dick|bastard)(;|$)|\b(derog\.|derogatory|offensive|pejorative|vulgar|insulting) (term|word|name|slang) for\b|\b(ethnic|racial) slur\b/;
const SEXUAL =
  /\b(penis|dick|cock|pussy|vagina|vulva|anus|tits|boob[sy]|testicles?|genitals?|masturbat\w+|ejaculat\w+|have sex|(oral|anal|group) sex|sexual intercourse|prostitute|hooker|bitch|porn\w*)\b/;

export const isSexual = ({text}) => SEXUAL.test(text);

// "(derog.) to sing sb's praises" is disapproving, but it is not a slur.
const isActionOrIdiom = ({text, labels}) =>
  labels.includes('idiom') || /^(\([^)]*\) )?(to|lit\.) |\(idiom\)/.test(text);

export const isSensitive = sense =>
  sense.labels.includes('vulgar') ||
  sense.labels.includes('offensive') ||
  (sense.labels.includes('derogatory') && !isActionOrIdiom(sense)) ||
  OBSCENE.test(sense.text) ||
  (registerOf(sense.labels) !== 'standard' && isSexual(sense));

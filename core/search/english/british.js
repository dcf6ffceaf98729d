const toPairs = table =>
  new Map(table.split(/\s+/).map(pair => pair.split(':')));

const SPELLING_RULES = [
  [/^(.{3,})our(s|ed|ing|ites?|abl[ey]|ful|less|hood|er|ly|al|y)?$/, '$1or$2'],
  [/([tb])re(s?)$/, '$1er$2'],
  [/^(.{3,}[iy])s(e[sdr]?|ing|ations?)$/, '$1z$2'],
  [/^(.{3,})ogue(s?)$/, '$1og$2'],
  [/^(def|off|lic|pret)ence/, '$1ense'],
  [/^(.{2,}[^s][ea])ll(ed|ing|ers?|ors?|ous)$/, '$1l$2'],
  [/^(an|p|h|leuk|encyclop|arch|gyn|orthop|f|medi)ae/, '$1e'],
  [/^(f|diarrh|)oe(?=[tas])/, '$1e'],
];

const SPELLINGS = toPairs(`aeroplane:airplane ageing:aging aluminium:aluminum
  axe:ax chilli:chili cosy:cozy doughnut:donut draught:draft
  enquire:inquire enquiry:inquiry enrol:enroll fulfil:fulfill gaol:jail grey:gray
  instalment:installment jewellery:jewelry judgement:judgment kerb:curb
  kilogramme:kilogram manoeuvre:maneuver maths:mathematics mould:mold
  moustache:mustache mum:mom mummy:mommy odour:odor omelette:omelet plough:plow
  practise:practice programme:program pyjamas:pajamas sceptical:skeptical
  skilful:skillful speciality:specialty sulphur:sulfur
  whisky:whiskey woollen:woolen yoghurt:yogurt`);

// Phrases are written without spaces, as in the index.
const VOCABULARY = toPairs(`aubergine:eggplant bin:trashcan biscuit:cookie
  carpark:parkinglot cashpoint:atm chemist:pharmacy chips:frenchfries
  cinema:movietheater coriander:cilantro courgette:zucchini crisps:potatochips
  drivinglicence:driverslicense dustbin:trashcan flat:apartment football:soccer
  fortnight:twoweeks holiday:vacation jumper:sweater lift:elevator loo:toilet
  lorry:truck mobile:cellphone motorway:expressway mum:mommy nappy:diaper
  pavement:sidewalk petrol:gasoline petrolstation:gasstation postcode:zipcode
  postman:mailman pram:babycarriage prawn:shrimp pub:bar pushchair:stroller
  queue:lineup railway:railroad rubbish:garbage rucksack:backpack
  storey:floor tyre:tire sweets:candy takeaway:takeout tap:faucet telly:television torch:flashlight
  trainers:sneakers trousers:pants underground:subway wardrobe:closet zip:zipper`);

/** A guess that may be no word ("promize"); such a key simply finds nothing. */
export const americanSpelling = word => {
  const rule = SPELLING_RULES.find(([pattern]) => pattern.test(word));
  return SPELLINGS.get(word) ?? (rule ? word.replace(...rule) : word);
};

/** The American word for a British one, or undefined. */
export const americanWord = letters => VOCABULARY.get(letters);

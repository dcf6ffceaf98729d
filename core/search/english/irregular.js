const toBaseForms = table =>
  new Map(
    table.split(/,\s*/).flatMap(group => {
      const [base, ...forms] = group.split(/\s+/);
      return forms.map(form => [form, base]);
    }),
  );

export const IRREGULAR_VERBS =
  toBaseForms(`arise arose arisen, awake awoke awoken,
  be am is are was were been being, bear bore borne, beat beaten, become became,
  begin began begun, bend bent, bind bound, bite bit bitten, bleed bled,
  blow blew blown, break broke broken, breed bred, bring brought, build built,
  burn burnt, buy bought, can could, catch caught, choose chose chosen,
  cling clung, come came, creep crept, deal dealt, die dying, dig dug,
  do did done does, draw drew drawn, dream dreamt, drink drank drunk,
  drive drove driven, dwell dwelt, eat ate eaten, fall fell fallen, feed fed,
  feel felt, fight fought, find found, flee fled, fling flung, fly flew flown,
  forbid forbade forbidden, foresee foresaw foreseen, forget forgot forgotten,
  forgive forgave forgiven, freeze froze frozen, get got gotten, give gave given,
  go went gone goes, grind ground, grow grew grown, hang hung, have has had,
  hear heard, hide hid hidden, hold held, keep kept, kneel knelt, know knew known,
  lay laid, lead led, lean leant, leap leapt, learn learnt, leave left, lend lent,
  lie lay lain lying, light lit, lose lost, make made, mean meant, meet met,
  mislead misled, mistake mistook mistaken, misunderstand misunderstood,
  overcome overcame, oversleep overslept, overtake overtook overtaken, pay paid,
  prove proven, rebuild rebuilt, ride rode ridden, ring rang rung, rise rose risen,
  run ran, say said, see saw seen, seek sought, sell sold, send sent, sew sewn,
  shake shook shaken, shine shone, shoot shot, show shown, shrink shrank shrunk,
  sing sang sung, sink sank sunk, sit sat, sleep slept, slide slid, smell smelt,
  speak spoke spoken, speed sped, spell spelt, spend spent, spill spilt, spin spun,
  spit spat, spoil spoilt, spring sprang sprung, stand stood, steal stole stolen,
  stick stuck, sting stung, stink stank stunk, strike struck, strive strove,
  swear swore sworn, sweep swept, swell swollen, swim swam swum, swing swung,
  take took taken, teach taught, tear tore torn, tell told, think thought,
  throw threw thrown, tie tying, tread trod, undergo underwent undergone,
  understand understood, undertake undertook undertaken, wake woke woken,
  wear wore worn, weave wove woven, weep wept, win won, withdraw withdrew withdrawn,
  write wrote written`);

export const IRREGULAR_PLURALS =
  toBaseForms(`analysis analyses, bacterium bacteria,
  cactus cacti, child children, crisis crises, criterion criteria, foot feet,
  fungus fungi, goose geese, grandchild grandchildren, hypothesis hypotheses,
  index indices, louse lice, matrix matrices, mouse mice, ox oxen, person people,
  phenomenon phenomena, quiz quizzes, thesis theses, tooth teeth`);

export const IRREGULAR_DEGREES = toBaseForms(`bad worse worst, good better best,
  far farther farthest further furthest`);

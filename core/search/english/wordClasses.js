const toWordSet = words => new Set(words.split(/\s+/));

/** The words that take -er and -est. In other words these endings are no inflection: beer, corner, modest. */
export const GRADABLE_WORDS =
  toWordSet(`angry big bitter black bland blue blunt bold
  brave brief bright broad busy calm cheap chilly chubby classy clean clear clever close
  cloudy clumsy coarse cold comfy cool cosy cozy crazy creamy creepy crisp crispy cruel
  curly cute damp dark deadly dear deep dense dim dirty dizzy dry dull dumb dusty early
  easy empty faint fair fancy fast fat few fierce filthy fine firm fit flat fluffy foggy
  fond free fresh friendly full funny gentle gloomy grand gray greasy great greedy green
  grey grumpy guilty hairy handsome handy happy hard harsh healthy heavy high holy hot huge
  humble hungry icy juicy keen kind large late lazy lean light likely little lively lonely
  long loose loud lovely low lucky mad mean messy mild moist muddy narrow nasty naughty near
  neat new nice noble noisy odd oily old pale plain plump polite poor pretty pricey proud
  pure quick quiet rainy rare red rich ripe risky rough round rude sad safe salty scary
  severe sexy shallow sharp shiny short shy sick silly simple skinny sleepy slight slim slow
  small smart smelly smooth soft soon sore sour speedy spicy steady steep sticky stiff
  straight strange strict strong stupid sturdy subtle sunny sure sweet swift tall tame tasty
  tender thick thin thirsty tidy tight tiny tough trendy tricky true ugly unhappy unlucky
  vague warm weak wealthy weird wet white wide wild windy wise worthy yellow young yummy`);

/** Nouns whose meaning is not the plural of their singular: "glasses" is no sense of "glass". */
export const PLURAL_ONLY_NOUNS =
  toWordSet(`blues boxers briefs checkers customs damages
  darts earnings fries glasses manners means odds pants premises quarters savings
  shades shorts spectacles spirits tights trunks woods`);

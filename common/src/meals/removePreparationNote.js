import { foldItemText } from '../shopping/index.js';

const createAlternation = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;

const ADVERB = createAlternation('coarsely finely freshly lightly roughly thickly thinly well finamente fin[oa]s?');
const ENGLISH_PARTICIPLE = createAlternation(`
  beaten chopped cleaned cored crumbled crushed cubed cut defrosted deseeded deveined diced divided drained grated
  halved hulled juiced mashed melted minced peeled quartered rinsed scrubbed seeded shredded sifted sliced softened
  thawed toasted torn trimmed washed zested`);
const SPANISH_STEM = createAlternation('batid cortad derretid escurrid lavad machacad pelad picad rallad trocead');
const PARTICIPLE = `(?:${ENGLISH_PARTICIPLE}|${SPANISH_STEM}[oa]s?)`;
const USAGE = 'to taste|to serve|for serving|(?:for|to) garnish|at room temperature|al gusto|para servir';

const STEP_PATTERN = new RegExp(`^(?:(?:${ADVERB} )?${PARTICIPLE}(?: ${ADVERB})?(?: (?:in|into|en) .+)?|${USAGE})$`);
const ALTERNATIVE_PATTERN = /[()]| (?:or|o|plus) /;
const MINCED_MEAT_PATTERN =
  /\b(?:beef|chicken|lamb|meat|pork|steak|turkey|veal|carne|cerdo|cordero|pavo|pollo|ternera)\b.*\b(?:minced|picad)/;

function isPreparationClause(clause) {
  const foldedClause = foldItemText(clause).replace(/^and |\.$/g, '');
  if (ALTERNATIVE_PATTERN.test(foldedClause)) return false;
  return foldedClause.split(/ (?:and|y) /).every((step) => STEP_PATTERN.test(step));
}

/**
 * Returns an ingredient's name without trailing clauses that only instruct the cook: "onion" for "onion, peeled and
 * chopped". Any other clause can change what to buy, and is kept.
 */
export function removePreparationNote(text) {
  const clauses = text.split(',');
  if (clauses.length === 1 || MINCED_MEAT_PATTERN.test(foldItemText(text))) return text;
  while (clauses.length > 1 && isPreparationClause(clauses.at(-1))) clauses.pop();
  return clauses.join(',').trim() || text;
}

import { WEEKDAY_SOURCE } from './calendarNames.js';
import { compileTerms, countWords, foldText, joinTerms } from './text.js';
import * as vocabulary from './vocabulary.js';

const EVENT_SOURCE = `\\b${joinTerms(vocabulary.EVENT_NOUNS)}s?`;
const EVENT_PATTERN = new RegExp(`${EVENT_SOURCE}\\b`);
const EVENT_ENDING_PATTERN = new RegExp(`${EVENT_SOURCE}(?: \\d{4})?$`);
const MILESTONE_PATTERN = compileTerms(`
  (?:no|to|of|at|bible|forest|summer|sunday)_school turning turns closed (?:re-?)?opens resumes? begins? dismissal release
  (?:term|school|classes|quarter|semester)(?:_\\d)?_(?:starts?|ends?|closes|finishes) (?:end|start)_of open_(?:garden|studio|gym|classroom|mic)s?
  ^[a-z]{3,12}_(?:in|on)_the_(?:park|common|green|square|beach|lawn|garden)`);
const OPPONENT_PATTERN = /(^| )(vs?\.?|versus|contra) \S/;
const AWAY_OPPONENT_PATTERN = /^(at |@)(?!the )/;
const LABEL_WORD_SOURCE = joinTerms(`
  ${vocabulary.FIELD_LABELS} ${vocabulary.FUNCTION_WORDS} ${vocabulary.ARRIVAL_TERMS} ${vocabulary.ENDING_TERMS}
  ${WEEKDAY_SOURCE}(?:(?<=day)s)? [ha] starts starting begins opens? daily nightly weekly this new departs? leaves? hours late(?!_start)
  onwards free [ecmp][sd]?t aest gmt bst`);
const LABEL_WORD_PATTERN = new RegExp(`\\b${LABEL_WORD_SOURCE}(?![\\w'])`, 'g');
const FIELD_LABEL_PATTERN = new RegExp(compileTerms(vocabulary.FIELD_LABELS), 'g');
const COUNTER_PATTERN =
  /^(?:(?:round|rd|r|week|wk|game|match|session|day|part|term|jornada)\.? ?#?\d+ ?){1,2}$|^(?:years?|grades?|class) [\dk][\d &,/-]*$|^(?:boys|girls|juniors|seniors|beginners|advanced)$/;
const LOCATION_PATTERN = new RegExp(
  `\\b${joinTerms(vocabulary.LOCATION_NOUNS)}(?: #?\\d{1,3}[a-z]?| [a-z])?$|^${joinTerms(vocabulary.LEADING_LOCATION_NOUNS)}\\b`,
);
const ADDRESS_PATTERN = /^\d{1,5} (?:\S+ ){1,3}(?:drive|way|close|place|terrace|parade|walk|grove|circle)\b/;
const ORGANIZER_PATTERN = new RegExp(
  `\\b${joinTerms(vocabulary.ORGANIZER_NOUNS)}$|^(?:friends of|ampa|ceip|colegio)\\b`,
);
const LIST_HEADING_PATTERN = compileTerms(
  `${vocabulary.LIST_HEADINGS} (?:autumn|spring|summer|fall)_(?:term|semester)`,
);
const INSTRUCTION_PATTERN = /^\w+ your [a-z]/;
const PERSON_PATTERN = /^(?:dr|mrs?|ms|miss|rev|coach)\.?(?: [a-z.-]+){1,2}$/;
const QUANTITY_PATTERN = /^\d{1,3} (?:weeks|days|nights|hours|minutes|mins|sessions|lessons|places)$/;
const FEAST_DAY_PATTERN = new RegExp(`^${joinTerms(vocabulary.FEAST_DAYS)}$`);
const NAMED_DAY_PATTERN = /^(?:registration|team|match|activity|set.?up|pick.?up|kick.?off) (?:day|week)$/;
const DETAIL_PATTERN = compileTerms(vocabulary.DETAIL_TERMS);
const CONTACT_OR_PRICE_PATTERN =
  /[$£€]|\w@\w|www\.|https?:|\.(?:com|org|net|edu|co)\b|\d{3}[ .-]\d{3}|^ages? \d| welcome$/;

export function hasEventNoun(text) {
  return EVENT_PATTERN.test(foldText(text));
}

/** A table's header can name a column that FIELD_LABELS lacks. */
function isHeaderRow(foldedText) {
  return /\bdate\b/.test(foldedText) && foldedText.match(FIELD_LABEL_PATTERN).length >= 2 && countWords(foldedText) > 3;
}

/** Returns the `kind` of a phrase and its `score` as a title. Only a positive score can name an event. */
export function classifyPhrase(text, { hasOpponents }) {
  const foldedText = foldText(text);
  if (COUNTER_PATTERN.test(foldedText)) return { kind: 'counter', score: -1 };
  if (QUANTITY_PATTERN.test(foldedText)) return { kind: 'label', score: -5 };
  if (FEAST_DAY_PATTERN.test(foldedText)) return { kind: 'day', score: 0.2 };
  if (NAMED_DAY_PATTERN.test(foldedText)) return { kind: 'name', score: 3 };
  if (!/\p{L}{2}|\dk/u.test(foldedText.replace(LABEL_WORD_PATTERN, ''))) return { kind: 'label', score: -5 };
  if (isHeaderRow(foldedText)) return { kind: 'label', score: -5 };
  if (CONTACT_OR_PRICE_PATTERN.test(foldedText)) return { kind: 'detail', score: -3 };
  if (OPPONENT_PATTERN.test(foldedText) || (hasOpponents && AWAY_OPPONENT_PATTERN.test(foldedText))) {
    return { kind: 'opponent', score: 4 };
  }
  if (ADDRESS_PATTERN.test(foldedText)) return { kind: 'location', score: -2 };
  const lengthPenalty = Math.max(0, countWords(text) - 6) * 0.25;
  if (INSTRUCTION_PATTERN.test(text)) return { kind: 'name', score: 0.3 };
  if (EVENT_ENDING_PATTERN.test(foldedText) && !ORGANIZER_PATTERN.test(foldedText))
    return { kind: 'name', score: 3.5 - lengthPenalty };
  if (MILESTONE_PATTERN.test(foldedText)) return { kind: 'name', score: 2.5 - lengthPenalty };
  if (DETAIL_PATTERN.test(foldedText)) return { kind: 'detail', score: -2 };
  if (LIST_HEADING_PATTERN.test(foldedText)) return { kind: 'heading', score: -0.5 };
  if (LOCATION_PATTERN.test(foldedText)) return { kind: 'location', score: -1 };
  if (ORGANIZER_PATTERN.test(foldedText) || PERSON_PATTERN.test(foldedText)) return { kind: 'organizer', score: 0.1 };
  return { kind: 'name', score: (EVENT_PATTERN.test(foldedText) ? 3 : 1.25) - lengthPenalty };
}

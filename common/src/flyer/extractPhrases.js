import { WEEKDAY_SOURCE } from './calendarNames.js';
import { classifyPhrase, hasEventNoun } from './classifyPhrase.js';
import { hasSentenceWord } from './normalizeLines.js';
import { countWords, foldText, isUpperCase, joinTerms, splitWords, startsInLowerCase } from './text.js';
import { CONNECTING_WORDS, FUNCTION_WORDS, SENTENCE_WORDS } from './vocabulary.js';

const MAXIMUM_NAME_WORD_COUNT = 12;
const CELL_SEPARATOR_PATTERN = /([\t|;()[\]]|(?:^| )-(?: |$)|[:,!?](?: |$)| \/ |(?<=[a-z]{4})\. )/;
const STOP_WORD_PATTERN = new RegExp(
  `^(?:${joinTerms(`${FUNCTION_WORDS} ${SENTENCE_WORDS} ${CONNECTING_WORDS}`)}|${WEEKDAY_SOURCE}(?:(?<=day)s)?)$`,
);
const EDGE_WORD_PATTERN = new RegExp(
  `^(?:[-&/.,:@+=>]*|${joinTerms('on at from is are and by for between until starts? starting this el del de desde las')})$`,
);
const VENUE_SUFFIX_PATTERN = / (?=(?:home|away|[ha])$|(?:home|away) |(?:field|court|pitch|room|diamond|oval) #?\d)/i;
const LOCATION_PREPOSITION_PATTERN = /(?:^| )(?:at|in|on|@|en) (?:the |el |la )?/i;
const NAME_LINK_PATTERN = /^(?:of|of the|the|and|with|in the|de|del|de la)$/;
const DESTINATION_LINK_PATTERN = /\b(?:trip|visit|visiting|excursion|outing|visita|back) (?:to|to the|the|al|a|a la)$/;
const SCHEDULING_PATTERN =
  /\b(?:is|are|be|held|place|scheduled|planned|booked|moved|taken|set|returns?|happening|starts?|begins?|runs?|meets?|visits?)(?: (?:on|for|to|from|at|this))? ?$/;
/** The events that a clause names, and not a noun phrase. */
const STATEMENT_PATTERN =
  /\b(?:\w{2,20} is turning \w+|no school|(?:term(?: \d)?|school|classes) (?:will |is )?(?:be )?(?:start|begin|end|close|finish|re-?open|resume)(?:e?s|d)?)\b/i;
const GENERIC_NOUN_PATTERN =
  /^(?:(?:school|whole|fun|great|special|busy) )?(?:morning|day|evening|night|week|class)s?$/;
const ANNOUNCING_LINK_PATTERN =
  /\b(?:(?:hold|host|hav|attend|organi[sz]|run)(?:e|ed|n?ing)?|has|is|be|(?:you|invited) to|us for) (?:an?|our|the|their|its)(?: annual| next)?$|\b(?:booked|arranged|scheduled)(?: an?)?$/;
const CREDIT_PATTERN = /^(?:[Bb]y|[Ff]eaturing|[Ss]tarring|[Ll]ed by) [A-Z]/;
const FIELD_KINDS = [
  [/^(?:where|venue|location|place|address|lugar|donde)$/i, { kind: 'location', score: -2 }],
  [/^(?:what|event|re|subject|title|occasion|asunto|evento)$/i, { kind: 'name', score: 6 }],
  [/^(?:who|cost|price|from|to|bring|contact|dress|theme|host|coach)$/i, { kind: 'detail', score: -2 }],
];

function trimEdges(text) {
  const words = splitWords(text);
  const isEdgeWord = (word) => EDGE_WORD_PATTERN.test(/^(ON|AT|FROM)$/.test(word) ? word.toLowerCase() : word);
  const isKeptVerb = (index) => /^starts?$/.test(words[index]) && /^(term|school|classes|\d)$/i.test(words[index - 1]);
  const lastIndex = words.findLastIndex((word, index) => isKeptVerb(index) || !(isEdgeWord(word) || word === 'a'));
  const firstIndex = words.findIndex((word) => /^(at|@)$/i.test(word) || !isEdgeWord(word));
  return words
    .slice(firstIndex, lastIndex + 1)
    .join(' ')
    .replace(/^[-¡¿]|[-.,:]$| (?:permission|consent) (?:form|slip|note)$/gi, '');
}

function createPhrase(text, options) {
  return { text, ...classifyPhrase(text, options) };
}

/** Splits `Quiz night in the main hall` into its name and its location. */
function readCell(text, options) {
  const phrase = createPhrase(text, options);
  const match = LOCATION_PREPOSITION_PATTERN.exec(text);
  const isWholeName =
    match?.index === 0 ? phrase.kind === 'opponent' : /^\w+ (in|on) the \w+$/i.test(text) && phrase.kind === 'name';
  if (match && !isWholeName) {
    const location = createPhrase(text.slice(match.index + match[0].length), options);
    const isVenue = /^ ?(at|@) /i.test(match[0]) && (match.index === 0 || phrase.kind === 'opponent');
    if (location.kind === 'location' || (isVenue && location.kind !== 'label')) {
      return [createPhrase(text.slice(0, match.index), options), { ...location, kind: 'location', score: -1 }];
    }
  }
  const [name, ...venueWords] = text.split(VENUE_SUFFIX_PATTERN);
  if (venueWords.length === 0 || !(options.hasOpponents || /\d$/.test(text))) return [phrase];
  return [createPhrase(name, options), { text: venueWords.join(' '), kind: 'location', score: -2 }];
}

/** Returns the runs of content words in a sentence fragment, each with the stop words that precede it as `link`. */
function splitChunks(text) {
  const chunks = [];
  const hasCase = !isUpperCase(text);
  let linkWords = [];
  splitWords(text).forEach((word, index, words) => {
    const isLoneWeekday = linkWords.length > 0 && /.days?$/.test(word);
    const isCapitalized = hasCase && index > 0 && /^[A-Z][a-z]/.test(word) && !isLoneWeekday;
    const isVerb =
      /^(will|we|we'll)$/i.test(linkWords.slice(-2).findLast((each) => !/^(next|also|then)$/.test(each))) &&
      /^[a-z]+$/.test(word) &&
      (word !== 'visit' || words[index + 1] === 'on');
    if (isVerb || (!isCapitalized && STOP_WORD_PATTERN.test(foldText(word).replace(/\.$/, '')))) {
      linkWords.push(word);
      return;
    }
    const chunk = chunks.at(-1);
    const link = foldText(linkWords.join(' '));
    const previousWord = chunk?.words.at(-1);
    const isLinked =
      chunk?.words.length < MAXIMUM_NAME_WORD_COUNT &&
      (!link ||
        DESTINATION_LINK_PATTERN.test(`${foldText(previousWord)} ${link}`) ||
        (NAME_LINK_PATTERN.test(link) &&
          (/^(of|de)/.test(link) || (isCapitalized && !startsInLowerCase(previousWord)))));
    if (isLinked) chunk.words.push(...linkWords, word);
    else chunks.push({ words: [word], link, isFirst: index === 0 });
    linkWords = [];
  });
  return chunks;
}

/** Within a sentence, only an event noun or a run of capitalized words is evidence of a name. */
function readSentence(text, { followsToken }) {
  const [statement] = STATEMENT_PATTERN.exec(text) ?? [];
  const phrases = splitChunks(text).map(({ words, link, isFirst }, index, chunks) => {
    const phrase = { ...createPhrase(trimEdges(words.join(' ')), {}), isInSentence: true };
    const capitalCount = words.slice(isFirst ? 1 : 0).filter((word) => /^[A-ZÀ-Þ]/.test(word)).length;
    if (capitalCount > 0 && /\b(go|going|travel|travell?ing) to( the)?$/.test(link))
      return { ...phrase, kind: 'name', score: 1.5 };
    if (phrase.score <= 0) return phrase;
    if (GENERIC_NOUN_PATTERN.test(phrase.text)) return { ...phrase, kind: 'label', score: 0 };
    const isLocation =
      capitalCount > 0 && /\b(at|in|en)( the| el| la)?$/.test(link) && !/part$/.test(chunks[index - 1]?.words.at(-1));
    if (isLocation && (followsToken ? index === 0 || phrase.score <= 2 : phrase.score <= 2))
      return { ...phrase, kind: 'location', score: -1 };
    const isSubject = index === chunks.length - 1 && SCHEDULING_PATTERN.test(text.slice(-40));
    const subjectBonus = isSubject && (words.length > 1 || (isFirst && !followsToken)) ? 1.5 : 0;
    const nounScore = phrase.score > 2 ? phrase.score - (words.length === 1 ? 2.5 : 1) : 0;
    const objectBonus = words.length > 1 && ANNOUNCING_LINK_PATTERN.test(link) ? 1.3 : 0;
    const adjunctPenalty = followsToken && /\b(at|in|with|by)( the)?$/.test(link) ? 1.5 : 0;
    const syntaxScore = Math.max(subjectBonus, objectBonus) - adjunctPenalty;
    return { ...phrase, score: nounScore + syntaxScore + Math.min(capitalCount, 2) * 0.6 };
  });
  return statement ? [{ text: statement, kind: 'name', score: 3, isInSentence: true }, ...phrases] : phrases;
}

/** Keeps `No school - Labor Day` as one name, but not a name and its longer description. */
function canExtendName(name, phrase, separator) {
  return (
    /[-:,]/.test(separator) &&
    [name, phrase].every((part) => part?.kind === 'name' && !part.isInSentence) &&
    !startsInLowerCase(phrase.text) &&
    countWords(name.text) + countWords(phrase.text) <= 6
  );
}

function readGap(gap, options) {
  const pieces = gap.split(CELL_SEPARATOR_PATTERN);
  const phrases = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const text = trimEdges(pieces[index]);
    if (!text) continue;
    const separator = pieces[index - 1] ?? '';
    const field = separator.startsWith(':') && FIELD_KINDS.find(([label]) => label.test(pieces[index - 2].trim()));
    const isFragment =
      options.isSentence &&
      (startsInLowerCase(text) ||
        /[a-z] on $| the [a-z]{1,20} at $/.test(pieces[index]) ||
        hasSentenceWord(pieces[index].trim()));
    if (field) {
      phrases.push({ text, ...field[1] });
    } else if (CREDIT_PATTERN.test(pieces[index])) {
      phrases.push({ text, kind: 'detail', score: -2 });
    } else if (isFragment || countWords(text) > MAXIMUM_NAME_WORD_COUNT) {
      for (const phrase of readSentence(pieces[index], options)) phrases.push(phrase);
    } else {
      const [phrase, ...otherPhrases] = readCell(text, options);
      const name = phrases.at(-1);
      if (phrase.kind === 'name' && startsInLowerCase(text) && !hasEventNoun(text)) phrase.score -= 0.75;
      if (canExtendName(name, phrase, separator)) {
        Object.assign(name, { text: name.text + separator + phrase.text, score: Math.max(name.score, phrase.score) });
      } else {
        phrases.push(phrase);
      }
      phrases.push(...otherPhrases);
    }
  }
  return phrases;
}

/** Returns `{ text, kind, score }` for each cell or noun phrase in gaps, the texts around a line's dates and times. */
export function extractPhrases(gaps, options) {
  return gaps.flatMap((gap, index) => readGap(gap, { ...options, followsToken: index > 0 })).filter(({ text }) => text);
}

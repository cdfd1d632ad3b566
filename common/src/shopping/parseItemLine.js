import { LIMITS } from '../limits/index.js';
import { parseIngredientLine, UNITS } from './units.js';

/** The remainder of a measurement that the parser split, such as "cup/120 ml" or the "000" of "1 000". */
const PARTIAL_MEASUREMENT_PATTERN = /^(?:[^\p{L}\p{N}("“]|\S*\/\d|\d{3}\s|plus\s|and\s)/u;

function splitLeadingQuantity(line, description) {
  if (!line.endsWith(` ${description}`) || PARTIAL_MEASUREMENT_PATTERN.test(description)) return null;
  return line.slice(0, -description.length).replace(/(?: (?:of|de)|(?<=\d) ?x)? $/i, '');
}

/** A bare trailing number is part of the name, as in "Nappies size 4". */
function splitTrailingQuantity(line, { description, unitOfMeasure }) {
  if (!line.startsWith(description)) return null;
  const [, separator, qty] = line.slice(description.length).match(/^( ?[,:;] ?| [-–] | x ?| )(\p{N}.*)$/iu) ?? [];
  return separator && (separator !== ' ' || unitOfMeasure) ? qty : null;
}

/**
 * Splits a line from splitTextLines into `{ text, qty }`, both as typed. If no quantity is recognized with certainty,
 * text is the whole line and qty is null.
 */
export function parseItemLine(line) {
  const ingredient = parseIngredientLine(line);
  const { quantity, description, unitOfMeasureID } = ingredient;
  const hasQuantity = quantity > 0 && /\p{L}/u.test(description) && UNITS[unitOfMeasureID]?.type !== 'length';
  const qty = hasQuantity && (splitLeadingQuantity(line, description) ?? splitTrailingQuantity(line, ingredient));
  return qty && qty.length <= LIMITS.titleLength ? { text: description, qty } : { text: line, qty: null };
}

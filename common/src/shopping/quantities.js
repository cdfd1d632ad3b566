import { convertUnit } from 'parse-ingredient';
import { MULTIPLIER_UNIT_ID, parseIngredientLine, UNIT_FAMILIES, UNITS } from './units.js';

// A quantity is an item's `qty`: null, or amounts joined by AMOUNT_SEPARATOR, such as "500 g + 2 cups".

const AMOUNT_SEPARATOR = ' + ';
const PLACEHOLDER_NAME = 'item';
const TOLERANCE = 1e-4;
/** The difference that repeated rounding to hundredths can leave between equal totals. */
const ROUNDING_ERROR = 0.02;
const FRACTIONS = { '⅛': 1 / 8, '¼': 1 / 4, '⅓': 1 / 3, '⅜': 3 / 8, '½': 1 / 2, '⅔': 2 / 3, '¾': 3 / 4 };

/** "1,500" and "1.500" each mean 1.5 in some countries and 1500 in others. */
const AMBIGUOUS_NUMBER_PATTERN = /[1-9]\d*[.,]\d{3}(?!\d)/;

/** Amounts can be added if their `dimension` is equal. `bounds` is null for text that is not a number and a unit. */
function parseAmount(text) {
  const { quantity, quantity2, unitOfMeasureID, description } = parseIngredientLine(`${text} ${PLACEHOLDER_NAME}`);
  if (!quantity || description !== PLACEHOLDER_NAME || AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    return { text, dimension: `text:${text.toLowerCase()}`, bounds: null };
  }
  const unitId = unitOfMeasureID ?? MULTIPLIER_UNIT_ID;
  const family = UNIT_FAMILIES.find(({ unitIds }) => unitIds.includes(unitId));
  const dimension = family?.unitIds[0] ?? unitId;
  const factor = family ? Math.round(convertUnit(1, unitId, dimension, { additionalUOMs: UNITS })) : 1;
  const bounds = [quantity, quantity2 ?? quantity].map((value) => value * factor);
  return { text, dimension, bounds, unitId, family, factor };
}

function groupAmountsByDimension(quantities) {
  const amountsByDimension = new Map();
  for (const amount of quantities.flatMap((qty) => qty?.split(AMOUNT_SEPARATOR) ?? []).map(parseAmount)) {
    amountsByDimension.set(amount.dimension, [...(amountsByDimension.get(amount.dimension) ?? []), amount]);
  }
  return amountsByDimension;
}

/** Returns the lower and upper total in the dimension's smallest unit. An amount with no bounds counts as 1. */
function sumBounds(amounts) {
  return [0, 1].map((index) => amounts.reduce((total, { bounds }) => total + (bounds?.[index] ?? 1), 0));
}

const isNear = (left, right) => Math.abs(left - right) < TOLERANCE;
const roundToHundredths = (value) => Math.round(value * 100) / 100;
const findFraction = (value) => Object.keys(FRACTIONS).find((glyph) => isNear(value % 1, FRACTIONS[glyph]));

function formatNumber(value, { usesFractions, decimalSeparator }) {
  const fraction = usesFractions && findFraction(value);
  if (fraction) return `${Math.floor(value) || ''}${fraction}`;
  return String(value < 1 ? Number(value.toPrecision(3)) : roundToHundredths(value)).replace('.', decimalSeparator);
}

/** Uses the largest of the amounts' units in which the total is exact. */
function formatTotal(amounts) {
  const [{ bounds, family, dimension }] = amounts;
  if (amounts.length === 1 || !bounds) return amounts.map(({ text }) => text).join(AMOUNT_SEPARATOR);

  const totals = sumBounds(amounts);
  const usesFractions = !family?.isMetric;
  const isExact = (value) => isNear(value, roundToHundredths(value)) || (usesFractions && findFraction(value));
  const { unitId, factor } = [...amounts]
    .sort((left, right) => right.factor - left.factor)
    .find((amount) => totals.every((total) => isExact(total / amount.factor))) ?? { unitId: dimension, factor: 1 };
  const decimalSeparator = amounts.some(({ text }) => /\d,\d/.test(text)) ? ',' : '.';
  const numbers = totals.map((total) => formatNumber(total / factor, { usesFractions, decimalSeparator }));
  const range = [...new Set(numbers)].join('–');

  if (unitId === MULTIPLIER_UNIT_ID) return range;
  if (family) return `${range} ${UNITS[unitId].short}`;
  return `${range} ${totals[1] > 1 + TOLERANCE ? UNITS[unitId].plural : unitId}`;
}

function formatQuantity(amountsByDimension) {
  return [...amountsByDimension.values()].map(formatTotal).join(AMOUNT_SEPARATOR) || null;
}

/** Adds the amounts that have compatible units and keeps the others side by side, as typed. */
export function sumQuantities(quantities) {
  return formatQuantity(groupAmountsByDimension(quantities));
}

/** Returns the smallest quantity that includes both qty and requiredQty; qty itself if it already does. */
export function getCoveringQuantity(qty, requiredQty) {
  const amountsByDimension = groupAmountsByDimension([qty]);
  const largerEntries = [...groupAmountsByDimension([requiredQty])].filter(
    ([dimension, amounts]) =>
      sumBounds(amounts)[1] > sumBounds(amountsByDimension.get(dimension) ?? [])[1] + ROUNDING_ERROR,
  );
  return largerEntries.length === 0 ? qty : formatQuantity(new Map([...amountsByDimension, ...largerEntries]));
}

import { parseIngredient, unitsOfMeasure } from 'parse-ingredient';

/** The "x" of "2x milk": a plain count. */
export const MULTIPLIER_UNIT_ID = 'x';

/** Units that convert exactly into each other, smallest first. Cups and pints differ between countries. */
export const UNIT_FAMILIES = [
  { unitIds: ['milligram', 'gram', 'kilogram'], isMetric: true },
  { unitIds: ['milliliter', 'centiliter', 'deciliter', 'liter'], isMetric: true },
  { unitIds: ['ounce', 'pound'], isMetric: false },
  { unitIds: ['teaspoon', 'tablespoon'], isMetric: false },
];

const EXTRA_SPELLINGS = {
  gram: ['gr', 'gr.', 'gramme', 'grammes', 'gramo', 'gramos'],
  kilogram: ['kgs', 'kilo', 'kilos', 'kilogramo', 'kilogramos'],
  liter: ['litre', 'litres', 'litro', 'litros'],
  milliliter: ['millilitre', 'millilitres', 'mililitro', 'mililitros'],
};

const EXTRA_UNIT_PLURALS = {
  bottle: 'bottles',
  handful: 'handfuls',
  jar: 'jars',
  loaf: 'loaves',
  packet: 'packets',
  pair: 'pairs',
  slice: 'slices',
  stalk: 'stalks',
  tin: 'tins',
  tub: 'tubs',
  bolsa: 'bolsas',
  bote: 'botes',
  botella: 'botellas',
  caja: 'cajas',
  cucharada: 'cucharadas',
  cucharadita: 'cucharaditas',
  diente: 'dientes',
  docena: 'docenas',
  lata: 'latas',
  paquete: 'paquetes',
  pizca: 'pizcas',
  taza: 'tazas',
  [MULTIPLIER_UNIT_ID]: MULTIPLIER_UNIT_ID,
};

/** The library's units, plus British and Spanish ones. */
export const UNITS = {
  ...unitsOfMeasure,
  centiliter: { short: 'cl', plural: 'centiliters', alternates: [], type: 'volume', conversionFactor: 10 },
  ...Object.fromEntries([
    ...Object.entries(EXTRA_SPELLINGS).map(([unitId, spellings]) => [
      unitId,
      { ...unitsOfMeasure[unitId], alternates: [...unitsOfMeasure[unitId].alternates, ...spellings] },
    ]),
    ...Object.entries(EXTRA_UNIT_PLURALS).map(([unitId, plural]) => [
      unitId,
      { short: unitId, plural, alternates: [], type: 'count' },
    ]),
  ]),
};

const PARSER_OPTIONS = {
  additionalUOMs: UNITS,
  ignoreUOMs: ['small', 'medium', 'large'],
  descriptionStripPrefixes: ['of', 'de'],
  rangeSeparators: ['to', 'or', 'a', 'o'],
  round: false,
};

/** Runs parse-ingredient on one line, with the decimal separator that the line's first number uses. */
export function parseIngredientLine(line) {
  const decimalSeparator = /^\D*\d+(\s*[-–]\s*\d+)?,\d/.test(line) ? ',' : '.';
  return parseIngredient([line], { ...PARSER_OPTIONS, decimalSeparator })[0];
}

const CONFIDENCE_BY_LAYOUT = { row: 0.95, poster: 0.9, stack: 0.85, sentence: 0.8, columns: 0.8 };
const DOUBT_FACTOR = 0.6;
const MINIMUM_CERTAIN_TITLE_SCORE = 0.5;

/** Returns the `doubts` that the user should check and a `confidence` between 0 and 1. */
export function scoreDraft({ layout, titleScore }, span) {
  const doubts = [...span.doubts];
  if (layout === 'columns') doubts.push({ code: 'paired-by-order' });
  else if (titleScore < MINIMUM_CERTAIN_TITLE_SCORE && layout !== 'row') doubts.push({ code: 'uncertain-title' });
  const confidence = CONFIDENCE_BY_LAYOUT[layout] * DOUBT_FACTOR ** doubts.length;
  return { doubts, confidence: Math.round(confidence * 100) / 100 };
}

import { PALETTES } from '../theme/index.js';

/** The widget's name in both config plugins in app.json. */
export const WIDGET_NAME = 'TodayWidget';

export const TICK_CLICK_ACTION = 'TICK_ROW';

function pickWidgetColors({ card, text, muted, accent, outline, success, warning }) {
  return { card, text, muted, accent, outline, success, warning };
}

export const WIDGET_COLORS = { light: pickWidgetColors(PALETTES.light), dark: pickWidgetColors(PALETTES.dark) };

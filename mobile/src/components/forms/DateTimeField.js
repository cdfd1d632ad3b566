import { usePalette, useTextStyle } from '../../hooks/useAppearance.js';
import { useServices } from '../../hooks/useRuntime.js';
import { formatDate, formatTime } from '../../i18n/formatDates.js';
import FieldFrame from './FieldFrame.js';
import InputBox, { INPUT_STYLE } from './InputBox.js';

/** `value` is `YYYY-MM-DD` for mode="date" and `HH:mm` for mode="time". It is never empty. */
export default function DateTimeField({ mode, label, isLabelHidden, hint, errorMessage, value, onChange, style }) {
  const { DateTimeInput } = useServices();
  const palette = usePalette();
  const textStyle = useTextStyle('message');
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage} style={style}>
      <InputBox hasError={Boolean(errorMessage)}>
        <DateTimeInput
          mode={mode}
          label={label}
          value={value}
          displayText={mode === 'date' ? formatDate(value, 'shortWithYear') : formatTime(value)}
          onChange={onChange}
          themeMode={palette.mode}
          style={INPUT_STYLE}
          textStyle={{ fontSize: textStyle.fontSize, color: palette.text }}
        />
      </InputBox>
    </FieldFrame>
  );
}

export default function HtmlDateTimeInput({ mode, label, value, onChange, themeMode, style, textStyle }) {
  return (
    <input
      type={mode}
      aria-label={label}
      required
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        ...style,
        ...textStyle,
        boxSizing: 'border-box',
        border: 0,
        background: 'none',
        fontFamily: 'Roboto, system-ui, sans-serif',
        colorScheme: themeMode,
      }}
    />
  );
}

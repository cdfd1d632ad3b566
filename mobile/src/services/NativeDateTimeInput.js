import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { getDeviceSettings } from '../i18n/index.js';

/** The picker runs in UTC, so that no daylight-saving change alters a wall-clock value. */
export default function NativeDateTimeInput({
  mode,
  label,
  value,
  displayText,
  onChange,
  themeMode,
  style,
  textStyle,
}) {
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00Z` : `2001-01-15T${value}Z`),
    onValueChange: (_event, date) =>
      onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={[style, styles.compactPickerArea]}>
        <DateTimePicker accessibilityLabel={label} display="compact" themeVariant={themeMode} {...pickerProps} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={displayText}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: getDeviceSettings().uses24HourClock })}
      style={[style, styles.button]}
    >
      <Text style={textStyle}>{displayText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compactPickerArea: { alignItems: 'flex-start', justifyContent: 'center', padding: 0 },
  button: { justifyContent: 'center' },
});

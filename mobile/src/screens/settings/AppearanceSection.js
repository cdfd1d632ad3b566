import { LANGUAGES } from '@porchlight/common/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChipField from '../../components/forms/ChipField.js';
import RadioListField from '../../components/forms/RadioListField.js';
import ListRow from '../../components/ListRow.js';
import Sheet from '../../components/overlays/Sheet.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useAppState, useRuntime } from '../../hooks/useRuntime.js';
import { SPACING, TEXT_SCALES, THEME_MODES } from '../../theme/index.js';

/** By key of appStore. The value null follows the device. */
const SETTING_VALUES = { themeMode: THEME_MODES, textScale: TEXT_SCALES, language: [null, ...LANGUAGES] };

/** Returns the props of a choice field that changes the setting at once. */
function useSettingField(settingName) {
  const { t } = useTranslation();
  const { appStore } = useRuntime();
  return {
    label: t(`settings.${settingName}`),
    options: SETTING_VALUES[settingName].map((value) => ({
      value,
      label: t(`settings.${settingName}.${value ?? 'device'}`),
    })),
    value: useAppState((state) => state[settingName]),
    onChange: (value) => appStore.setState({ [settingName]: value }),
  };
}

function SettingSheet({ settingName }) {
  const field = useSettingField(settingName);
  return (
    <Sheet title={field.label}>
      <RadioListField isLabelHidden {...field} />
    </Sheet>
  );
}

function SettingRow({ settingName, ...rowProps }) {
  const { openSheet } = useOverlays();
  const { label, options, value } = useSettingField(settingName);
  const subtitle = options.find((option) => option.value === value)?.label;
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      hasChevron
      onPress={() => openSheet(SettingSheet, { settingName })}
      {...rowProps}
    />
  );
}

export default function AppearanceSection() {
  const { t } = useTranslation();
  const themeField = useSettingField('themeMode');
  return (
    <Section title={t('settings.appearance')}>
      <RowGroup>
        <ChipField {...themeField} style={styles.themeField} />
        <SettingRow settingName="textScale" iconName="text" iconTone="success" />
        <SettingRow settingName="language" iconName="language" iconTone="information" />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  themeField: { gap: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});

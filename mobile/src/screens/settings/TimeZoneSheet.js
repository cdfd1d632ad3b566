import { getLocalTime } from '@porchlight/common/time';
import { describeTimeZone, searchTimeZones } from '@porchlight/common/timeZoneSearch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import RadioListField from '../../components/forms/RadioListField.js';
import TextField from '../../components/forms/TextField.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/overlays/Sheet.js';
import Typography from '../../components/Typography.js';
import { useCurrentMinute, useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatTime } from '../../i18n/formatDates.js';
import { updateSpace } from '../../store/spaces.js';

/** Reserved for the results, so that the search field does not move as their number changes. */
const RESULTS_HEIGHT_RATIO = 0.6;

export default function TimeZoneSheet() {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const { space } = useSpace();
  const closeSheet = useCloseSheet();
  const deviceTimeZone = useDeviceTimeZone();
  const now = useCurrentMinute();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const timeZones = query.trim() ? searchTimeZones(query) : [...new Set([space.timeZone, deviceTimeZone])];
  const options = timeZones.map((timeZone) => ({
    value: timeZone,
    label: describeTimeZone(timeZone, i18n.language),
    description: t('spaceSettings.localTime', { time: formatTime(getLocalTime(now, timeZone)) }),
  }));

  function handleSelect(timeZone) {
    updateSpace(session, space, { timeZone });
    closeSheet();
  }

  return (
    <Sheet title={t('spaceSettings.timeZone')}>
      <Typography tone="muted">{t('spaceSettings.timeZoneExplanation')}</Typography>
      <TextField
        iconName="search"
        label={t('spaceSettings.timeZoneSearch')}
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      <View style={{ minHeight: height * RESULTS_HEIGHT_RATIO }}>
        {options.length > 0 ? (
          <RadioListField
            isLabelHidden
            label={t('spaceSettings.timeZone')}
            options={options}
            value={space.timeZone}
            onChange={handleSelect}
          />
        ) : (
          <Notice message={t('spaceSettings.noTimeZone')} />
        )}
      </View>
    </Sheet>
  );
}

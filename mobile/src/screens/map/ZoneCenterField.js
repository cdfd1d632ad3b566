import { fitCamera } from '@porchlight/common/location';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import FieldFrame from '../../components/forms/FieldFrame.js';
import Icon from '../../components/Icon.js';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { findCurrentPosition } from '../../store/location/permission.js';
import MapFrame from './MapFrame.js';

export default function ZoneCenterField({ value, onChange, errorMessage, radiusM, overviewCamera }) {
  const { t } = useTranslation();
  const session = useSession();
  const { MapView } = session.services;
  const circle = value && { id: 'zone', ...value, radiusM };
  // The map follows a new radius and "where I am". A tap leaves it still.
  const [fitted, setFitted] = useState({ center: value, radiusM });
  if (value && fitted.radiusM !== radiusM) setFitted({ center: value, radiusM });
  const camera = useMemo(
    () => (fitted.center ? fitCamera([{ ...fitted.center, radiusM: fitted.radiusM }]) : overviewCamera),
    [fitted, overviewCamera],
  );

  const [handleLocate, isLocating] = useAction(async () => {
    const center = await findCurrentPosition(session);
    onChange(center);
    setFitted({ center, radiusM });
  });

  const label = t('location.center');
  const hint = MapView ? t('location.centerHint') : value && t('location.centerChosen');
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Button
        variant="secondary"
        isCompact
        iconName="navigate-outline"
        label={t('location.whereIAm')}
        isBusy={isLocating}
        onPress={handleLocate}
      />
      {MapView && (
        <MapFrame style={styles.map}>
          <MapView
            label={t('location.centerHint')}
            camera={camera}
            circles={circle ? [circle] : []}
            markers={circle ? [{ ...circle, label, content: <Icon name="radio-button-on" tone="accent" /> }] : []}
            onPressPosition={onChange}
          />
        </MapFrame>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });

import { safeZoneDefinition } from '@porchlight/common/collections';
import { LOCATION_LIMITS } from '@porchlight/common/location';
import { hasMapAccess } from '@porchlight/common/spaces';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import ChipField from '../../components/forms/ChipField.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import MemberField from '../../components/forms/MemberField.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { deleteSafeZone, saveSafeZone } from '../../store/location/zones.js';
import { createTypedIntegerSchema } from '../chores/choreForm.js';
import ZoneCenterField from './ZoneCenterField.js';

const DEFAULT_RADIUS_M = 150;
const SUGGESTED_RADII_M = [100, DEFAULT_RADIUS_M, 300, 500];

const { entries } = safeZoneDefinition.schema;
const radiusSchema = createTypedIntegerSchema(entries.radiusM);
const zoneFormSchema = v.object({
  name: entries.name,
  center: v.object({ lat: entries.lat, lng: entries.lng }, 'zoneCenter'),
  radiusM: radiusSchema,
  watchedUserIds: entries.watchedUserIds,
});

/** Returns the last valid radius, so that the circle stays while a number is half typed. */
function usePreviewRadius(radiusText) {
  const { success, output } = v.safeParse(radiusSchema, radiusText);
  const [radiusM, setRadiusM] = useState(output);
  if (success && output !== radiusM) setRadiusM(output);
  return radiusM;
}

export default function ZoneFormSheet({ zone, overviewCamera }) {
  const { t } = useTranslation();
  const { spaceId } = useSpace();
  const session = useSession();
  const { members } = useMembers(spaceId);
  const { showUndoToast } = useOverlays();
  const closeSheet = useCloseSheet();
  const { name = '', lat, lng, radiusM = DEFAULT_RADIUS_M, watchedUserIds = [] } = zone ?? {};
  const form = useSchemaForm({
    schema: zoneFormSchema,
    defaultValues: { name, center: zone ? { lat, lng } : null, radiusM: String(radiusM), watchedUserIds },
    onSubmit({ center, ...fields }) {
      saveSafeZone(session, { spaceId, zone }, { ...center, ...fields });
      closeSheet();
    },
  });
  const radiusText = useWatch({ control: form.control, name: 'radiusM' });
  const previewRadiusM = usePreviewRadius(radiusText);

  function handleDelete() {
    showUndoToast(t('state.deleted', { label: name }), deleteSafeZone(session, zone));
    closeSheet();
  }

  return (
    <FormSheet title={t(zone ? 'location.editZone' : 'location.newZone')} form={form} onDelete={zone && handleDelete}>
      <FormField
        form={form}
        name="name"
        label={t('location.zoneName')}
        placeholder={t('location.zoneNamePlaceholder')}
      />
      <FormField
        form={form}
        name="center"
        as={ZoneCenterField}
        radiusM={previewRadiusM}
        overviewCamera={overviewCamera}
      />
      <FormField
        form={form}
        name="radiusM"
        label={t('location.radius')}
        hint={t('location.radiusHint', { replace: LOCATION_LIMITS })}
        iconName="resize-outline"
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChipField
        label={t('location.suggestedRadii')}
        isLabelHidden
        options={SUGGESTED_RADII_M.map((meters) => ({
          value: String(meters),
          label: t('location.meters', { meters }),
        }))}
        value={radiusText}
        onChange={(text) => form.setValue('radiusM', text, { shouldDirty: true, shouldValidate: true })}
      />
      <FormField
        form={form}
        name="watchedUserIds"
        as={MemberField}
        isMultiple
        label={t('location.watchedMembers')}
        hint={t('location.watchedMembersHint')}
        members={members.filter((member) => hasMapAccess(member) || watchedUserIds.includes(member.userId))}
      />
    </FormSheet>
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar.js';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SIZES } from '../../theme/index.js';

/** onShow is undefined where there is no map. */
function MemberLocationRow({ member, point, isOwn, isStale, subtitle, onShow }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const canShow = Boolean(point && onShow);
  const dotColors = { backgroundColor: isStale ? palette.warning : palette.success, borderColor: palette.page };
  return (
    <ListRow
      title={isOwn ? t('location.ownName', { name: member.displayName }) : member.displayName}
      subtitle={subtitle}
      leading={
        <View>
          <Avatar member={member} size={44} />
          {point && <View style={[styles.dot, dotColors]} />}
        </View>
      }
      trailing={
        canShow && (
          <View style={styles.trailing}>
            <Icon name="locate-outline" tone="muted" />
          </View>
        )
      }
      onPress={canShow ? () => onShow([point]) : undefined}
    />
  );
}

export default memo(MemberLocationRow);

const styles = StyleSheet.create({
  dot: { position: 'absolute', right: -1, bottom: -1, width: 14, height: 14, borderRadius: RADII.pill, borderWidth: 2 },
  trailing: { width: SIZES.touchTarget, alignItems: 'center' },
});

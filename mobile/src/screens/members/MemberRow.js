import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar.js';
import Icon from '../../components/Icon.js';
import Pill from '../../components/Pill.js';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/index.js';

const ROLE_TONES = { owner: 'warning', adult: 'accent', child: 'success', guest: 'blue' };

function getDetailKey(member, isSelf) {
  if (isSelf) return 'member.you';
  if (member.isChildProfile) return member.pairedAt ? 'childProfile.paired' : 'childProfile.unpaired';
  return member.canViewMap ? 'members.canViewMap' : null;
}

/** With onOpen, the row is a button that calls onOpen(member). */
function MemberRow({ member, isSelf, onOpen }) {
  const { t } = useTranslation();
  const detailKey = getDetailKey(member, isSelf);
  const Container = onOpen ? PressableArea : View;
  const containerProps = onOpen ? { onPress: () => onOpen(member) } : { role: 'listitem', accessible: true };
  return (
    <Container style={styles.row} {...containerProps}>
      <Avatar member={member} size={48} />
      <View style={styles.textColumn}>
        <Typography variant="cardTitle" numberOfLines={2}>
          {member.displayName}
        </Typography>
        <View style={styles.detailRow}>
          <Pill label={t(`role.${member.role}`)} tone={ROLE_TONES[member.role]} />
          {detailKey && (
            <Typography variant="secondary" tone="muted">
              {t(detailKey)}
            </Typography>
          )}
        </View>
      </View>
      {onOpen && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Container>
  );
}

export default memo(MemberRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  textColumn: { flex: 1, gap: SPACING.xs },
  detailRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});

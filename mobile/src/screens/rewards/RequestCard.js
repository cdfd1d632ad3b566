import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import Pill from '../../components/Pill.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { decideRedemption } from '../../store/rewards.js';
import { SPACING } from '../../theme/index.js';

export default function RequestCard({ redemption, child }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useOverlays();
  const [chosenStatus, setChosenStatus] = useState(null);
  const { title, cost } = redemption;
  const name = child?.displayName ?? t('member.former');
  const [submitDecision, isDeciding] = useAction(async (status) => {
    setChosenStatus(status);
    await decideRedemption(session, redemption, status);
    showToast(t(`rewards.decided.${status}`, { title }));
  });

  const getButtonProps = (status) => ({
    isCompact: true,
    isBusy: isDeciding && chosenStatus === status,
    isDisabled: isDeciding,
    onPress: () => submitDecision(status),
  });

  return (
    <Card isHighlighted role="group" aria-label={t('rewards.requestLabel', { name, title })}>
      <ListRow
        leading={<Avatar member={child} size={44} />}
        title={title}
        subtitle={t('rewards.childBalance', { name, count: child?.points ?? 0 })}
        trailing={<Pill iconName="star" tone="warning" label={String(cost)} />}
        style={styles.summary}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('rewards.decline')}
          style={styles.decline}
          {...getButtonProps('declined')}
        />
        <Button label={t('rewards.approve')} style={styles.approve} {...getButtonProps('approved')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingVertical: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  decline: { flexGrow: 1 },
  approve: { flexGrow: 5 },
});

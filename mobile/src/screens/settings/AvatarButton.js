import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ActionGradient from '../../components/ActionGradient.js';
import Avatar from '../../components/Avatar.js';
import Icon from '../../components/Icon.js';
import ActionSheet from '../../components/overlays/ActionSheet.js';
import PressableArea from '../../components/PressableArea.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { pickAvatar, removeAvatar } from '../../store/avatars.js';
import { RADII } from '../../theme/index.js';

/** A large avatar that changes the photo of `member`. */
export default function AvatarButton({ member }) {
  const { t } = useTranslation();
  const session = useSession();
  const { openSheet } = useOverlays();
  const [handlePick, isPicking] = useAction((source) => pickAvatar(session, { userId: member.userId, source }));
  const [handleRemove, isRemoving] = useAction(() => removeAvatar(session, member));
  const isBusy = isPicking || isRemoving;

  function openMenu() {
    const actions = [
      { label: t('settings.takePhoto'), iconName: 'camera', onPress: () => handlePick('camera') },
      { label: t('settings.choosePhoto'), iconName: 'images', tone: 'blue', onPress: () => handlePick('gallery') },
      member.avatarUrl && {
        label: t('settings.removePhoto'),
        iconName: 'trash',
        isDestructive: true,
        onPress: handleRemove,
      },
    ];
    openSheet(ActionSheet, { title: t('settings.changePhoto'), actions: actions.filter(Boolean) });
  }

  return (
    <View style={styles.container}>
      <Avatar member={member} size={90} />
      <PressableArea
        aria-label={t('settings.changePhoto')}
        aria-busy={isBusy}
        isDisabled={isBusy}
        onPress={openMenu}
        style={StyleSheet.absoluteFill}
      >
        <ActionGradient style={styles.badge}>
          <Icon name="camera" size={16} tone="onFill" />
        </ActionGradient>
        {isBusy && <ActivityIndicator aria-hidden size="large" style={StyleSheet.absoluteFill} />}
      </PressableArea>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  badge: { position: 'absolute', right: -2, bottom: -2, padding: 7, borderRadius: RADII.pill },
});

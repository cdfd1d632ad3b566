import { titleSchema } from '@porchlight/common/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import Typography from '../../components/Typography.js';
import { useEmailAccount } from '../../hooks/useEmailAccount.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { updateUser } from '../../store/users.js';
import { SPACING } from '../../theme/index.js';
import AvatarButton from './AvatarButton.js';
import ChangePasswordSheet from './ChangePasswordSheet.js';
import NameSheet from './NameSheet.js';
import VerifyEmailSheet from './VerifyEmailSheet.js';

export default function AccountSection({ user }) {
  const { t } = useTranslation();
  const session = useSession();
  const { openSheet } = useOverlays();
  const { email, isEmailVerified } = useEmailAccount();

  function openNameSheet() {
    openSheet(NameSheet, {
      title: t('settings.changeName'),
      explanation: t('settings.nameExplanation'),
      nameSchema: titleSchema,
      initialName: user.displayName,
      onSave: (displayName) => updateUser(session, { displayName }),
    });
  }

  return (
    <>
      <View>
        <AvatarButton member={{ ...user, userId: session.userId, color: 'purple' }} />
        <Typography variant="sheetTitle" maxScale={1.15} align="center" style={styles.name}>
          {user.displayName}
        </Typography>
        <Typography variant="secondary" tone="muted" align="center">
          {email}
        </Typography>
      </View>
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow iconName="person" title={t('settings.changeName')} hasChevron onPress={openNameSheet} />
          {email && (
            <ListRow
              iconName="lock-closed"
              iconTone="blue"
              title={t('settings.changePassword')}
              hasChevron
              onPress={() => openSheet(ChangePasswordSheet)}
            />
          )}
          {email && !isEmailVerified && (
            <ListRow
              iconName="mail-unread"
              iconTone="warning"
              title={t('settings.verifyEmail')}
              hasChevron
              onPress={() => openSheet(VerifyEmailSheet)}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ name: { marginTop: SPACING.md } });

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useAppearance.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession, useSyncStatus } from '../../hooks/useSession.js';
import { dismissSyncProblems, selectSyncPhase } from '../../store/syncStatus.js';
import { applyOpacity, SPACING } from '../../theme/index.js';
import Button from '../Button.js';
import Icon from '../Icon.js';
import Typography from '../Typography.js';
import SyncSheet from './SyncSheet.js';
import { useSyncDetails, useSyncProblems } from './useSyncSummary.js';

function OfflineLine({ isMissingData }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const details = useSyncDetails();
  return (
    <Typography
      role="status"
      variant="metadata"
      tone="secondary"
      align="center"
      style={[styles.offlineLine, { backgroundColor: applyOpacity(palette.warning, 0.13) }]}
    >
      {[isMissingData ? t('sync.notDownloaded') : t('sync.phase.offline'), details].filter(Boolean).join(' · ')}
    </Typography>
  );
}

function ProblemLine() {
  const { t } = useTranslation();
  const palette = usePalette();
  const session = useSession();
  const { openSheet } = useOverlays();
  const problems = useSyncProblems();
  const [{ id, message, typedText }] = problems;
  return (
    <View style={[styles.problemLine, { backgroundColor: applyOpacity(palette.error, 0.13) }]}>
      <Icon name="alert-circle" tone="error" />
      <Typography role="alert" variant="secondary" numberOfLines={4} style={styles.problemText}>
        {problems.length === 1 ? message : t('sync.problemCount', { count: problems.length })}
      </Typography>
      {problems.length > 1 || typedText ? (
        <Button variant="text" isCompact label={t('sync.review')} onPress={() => openSheet(SyncSheet)} />
      ) : (
        <Button
          variant="text"
          isCompact
          label={t('action.dismiss')}
          onPress={() => dismissSyncProblems(session, [id])}
        />
      )}
    </View>
  );
}

export default memo(function SyncBanner({ isMissingData }) {
  const isOffline = useSyncStatus((status) => selectSyncPhase(status) === 'offline');
  const hasProblems = useSyncStatus((status) => status.rejections.length > 0 || Boolean(status.storageErrorCode));
  return (
    <>
      {isOffline && <OfflineLine isMissingData={isMissingData} />}
      {hasProblems && <ProblemLine />}
    </>
  );
});

const styles = StyleSheet.create({
  offlineLine: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  problemLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  problemText: { flex: 1 },
});

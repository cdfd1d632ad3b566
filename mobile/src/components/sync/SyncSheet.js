import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useSession } from '../../hooks/useSession.js';
import { dismissSyncProblems, reconnectSession } from '../../store/syncStatus.js';
import Button from '../Button.js';
import ListRow from '../ListRow.js';
import Notice from '../Notice.js';
import Sheet from '../overlays/Sheet.js';
import Typography from '../Typography.js';
import { useSyncPhase } from './useSyncPhase.js';
import { useSyncDetails, useSyncProblems } from './useSyncSummary.js';

export const SYNC_ICON_NAMES = {
  synced: 'cloud-done-outline',
  syncing: 'cloud-outline',
  offline: 'cloud-offline-outline',
};
const PHASE_TONES = { synced: 'success', syncing: 'blue', offline: 'warning' };
const PROBLEM_PAGE_SIZE = 50;

export default function SyncSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const copyText = useCopyText();
  const phase = useSyncPhase();
  const details = useSyncDetails();
  const problems = useSyncProblems().slice(0, PROBLEM_PAGE_SIZE);

  return (
    <Sheet title={t('sync.title')}>
      <ListRow
        iconName={SYNC_ICON_NAMES[phase]}
        iconTone={PHASE_TONES[phase]}
        title={t(`sync.phase.${phase}`)}
        subtitle={details || (problems.length === 0 ? t('sync.nothingUnsent') : undefined)}
      />
      {phase === 'offline' && (
        <>
          <Typography tone="muted">{t('sync.offlineExplanation')}</Typography>
          <Button variant="secondary" label={t('action.retry')} onPress={() => reconnectSession(session)} />
        </>
      )}
      {problems.map(({ id, message, typedText }) => (
        <Notice key={id} tone="warning" message={message}>
          {Boolean(typedText) && (
            <>
              <Typography selectable tone="secondary">
                {typedText}
              </Typography>
              <Button
                variant="secondary"
                isCompact
                iconName="copy-outline"
                label={t('sync.copyText')}
                onPress={() => copyText(typedText)}
              />
            </>
          )}
        </Notice>
      ))}
      {problems.length > 0 && (
        <Button
          label={t('action.dismiss')}
          onPress={() =>
            dismissSyncProblems(
              session,
              problems.map(({ id }) => id),
            )
          }
        />
      )}
    </Sheet>
  );
}

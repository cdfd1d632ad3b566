import { eventDefinition } from '@porchlight/common/collections';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/overlays/Sheet.js';
import Typography from '../../components/Typography.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { importCalendarChanges, readCalendarFile } from '../../store/calendarFiles.js';
import ImportPreview from './ImportPreview.js';
import ImportProgress from './ImportProgress.js';

function UploadStatus({ importId }) {
  const { t } = useTranslation();
  const { documents } = useCollection(useSpace().spaceId, eventDefinition);
  const events = documents.filter((event) => event.importId === importId);
  const sentCount = events.filter(({ isPending }) => !isPending).length;
  if (sentCount === events.length)
    return <Notice tone="success" message={t('calendarFiles.imported', { count: sentCount })} />;
  return (
    <>
      <ImportProgress
        label={t('calendarFiles.sending', { sentCount, totalCount: events.length })}
        fraction={sentCount / events.length}
      />
      <Notice message={t('calendarFiles.sendingHint')} />
    </>
  );
}

/** Its stage is 'reading', 'preview', 'saving', 'saved' or 'failed'. */
export default function ImportCalendarSheet({ file }) {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId } = useSpace();
  const closeSheet = useCloseSheet();
  const describeError = useDescribeError();
  const [{ stage, fraction, plan, importId, errorMessage }, setState] = useState({ stage: 'reading', fraction: 0 });
  const showError = (error) => setState({ stage: 'failed', errorMessage: describeError(error) });
  const handleReadError = useEffectEvent(showError);

  useEffect(() => {
    const onProgress = (progress) => setState({ stage: 'reading', fraction: progress });
    readCalendarFile(session, { spaceId, file, onProgress }).then(
      (result) => setState({ stage: 'preview', plan: result }),
      (error) => handleReadError(error),
    );
  }, [session, spaceId, file]);

  function handleImport() {
    const onProgress = (progress) => setState({ stage: 'saving', fraction: progress });
    importCalendarChanges(session, { spaceId, changes: plan.changes, onProgress }).then(
      (id) => setState({ stage: 'saved', importId: id }),
      showError,
    );
  }

  const isWorking = stage === 'reading' || stage === 'saving';
  const canImport = plan?.changes.length > 0;
  const mainButton = canImport ? (
    <Button label={t('calendarFiles.confirm')} onPress={handleImport} />
  ) : (
    <Button variant="secondary" label={t('action.done')} onPress={closeSheet} />
  );
  return (
    <Sheet title={t('calendarFiles.import')} footer={!isWorking && mainButton}>
      <Typography tone="muted" numberOfLines={2}>
        {file.name}
      </Typography>
      {isWorking && <ImportProgress label={t(`calendarFiles.${stage}`)} fraction={fraction} />}
      {stage === 'failed' && <Notice tone="error" message={errorMessage} />}
      {stage === 'preview' && <ImportPreview plan={plan} />}
      {stage === 'preview' && !canImport && (
        <Notice message={t(plan.unchangedCount > 0 ? 'calendarFiles.upToDate' : 'calendarFiles.noEvents')} />
      )}
      {stage === 'saved' && <UploadStatus importId={importId} />}
    </Sheet>
  );
}

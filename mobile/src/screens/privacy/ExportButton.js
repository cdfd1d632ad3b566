import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Typography from '../../components/Typography.js';
import { useDataExport } from './useDataExport.js';

export default function ExportButton(buttonProps) {
  const { t } = useTranslation();
  const [exportData, isExporting] = useDataExport();
  return (
    <>
      <Typography variant="secondary" tone="muted">
        {t('dataExport.attachments')}
      </Typography>
      <Button
        variant="secondary"
        iconName="download-outline"
        label={t('dataExport.title')}
        isBusy={isExporting}
        onPress={exportData}
        {...buttonProps}
      />
    </>
  );
}

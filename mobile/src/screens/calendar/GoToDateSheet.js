import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import DateTimeField from '../../components/forms/DateTimeField.js';
import Sheet from '../../components/overlays/Sheet.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';

export default function GoToDateSheet({ initialDate, onSelectDate }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [date, setDate] = useState(initialDate);

  function handleGo() {
    closeSheet();
    onSelectDate(date);
  }

  return (
    <Sheet title={t('calendar.goToDate')}>
      <DateTimeField mode="date" label={t('calendar.date')} value={date} onChange={setDate} />
      <Button label={t('calendar.go')} onPress={handleGo} />
    </Sheet>
  );
}

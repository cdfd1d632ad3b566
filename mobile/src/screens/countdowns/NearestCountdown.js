import { useTranslation } from 'react-i18next';
import Section from '../../components/Section.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import CountdownCard from './CountdownCard.js';
import { useCountdownRows } from './useCountdownRows.js';

export default function NearestCountdown() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const [row] = useCountdownRows().rows;
  if (!row || row.dayCount < 0) return null;
  return (
    <Section title={t('countdowns.nearest')}>
      <CountdownCard {...row} isNearest onPress={() => openRoute('CountdownList')} />
    </Section>
  );
}

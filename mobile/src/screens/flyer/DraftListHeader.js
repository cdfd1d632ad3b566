import { isScanDraftPast, moveScanDraftToNextYear } from '@porchlight/common/flyer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Section from '../../components/Section.js';
import { SPACING } from '../../theme/index.js';
import DraftNotice from './DraftNotice.js';
import FlyerPhoto from './FlyerPhoto.js';

export default function DraftListHeader({ image, rows, today, onChoose, onReplace, children }) {
  const { t } = useTranslation();
  const newRows = rows.filter(({ match }) => match?.kind !== 'duplicate');
  const unselectedRows = newRows.filter(({ selected }) => !selected);
  const pastDrafts = newRows.map(({ draft }) => draft).filter((draft) => isScanDraftPast(draft, today));

  function handleToggleAll() {
    const listIds = (chosenRows) => chosenRows.map(({ draft }) => draft.id);
    if (unselectedRows.length > 0) onChoose(listIds(unselectedRows), 'select');
    else onChoose(listIds(rows), 'skip');
  }

  return (
    <View style={styles.header}>
      {image && <FlyerPhoto image={image} />}
      {children}
      {pastDrafts.length > 1 && (
        <DraftNotice
          message={t('flyer.pastCount', { count: pastDrafts.length })}
          actionLabel={t('flyer.moveAllToNextYear')}
          onAction={() => onReplace(pastDrafts.map(moveScanDraftToNextYear))}
        />
      )}
      <Section
        title={t('flyer.found', { count: rows.length })}
        action={
          newRows.length > 1 && (
            <Button
              variant="text"
              isCompact
              label={unselectedRows.length > 0 ? t('flyer.selectAll') : t('flyer.selectNone')}
              onPress={handleToggleAll}
              style={styles.toggle}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  toggle: { paddingHorizontal: SPACING.xs },
});

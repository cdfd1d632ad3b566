import { summarizePollResults } from '@porchlight/common/polls';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckMark from '../../components/CheckMark.js';
import Icon from '../../components/Icon.js';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { applyOpacity, RADII, SPACING } from '../../theme/index.js';

export function PollBallot({ poll, selectedIndex, isLocked, onVote }) {
  const palette = usePalette();
  const selectedColors = { borderColor: palette.accent, backgroundColor: palette.accentTint };
  return (
    <View role="radiogroup" aria-label={poll.question} style={styles.options}>
      {poll.options.map((option, index) => (
        <PressableArea
          key={index}
          role="radio"
          aria-checked={index === selectedIndex}
          isDisabled={isLocked}
          onPress={() => onVote(index)}
          style={[styles.option, index === selectedIndex ? selectedColors : { borderColor: palette.border }]}
        >
          <CheckMark isChecked={index === selectedIndex} size={22} />
          <Typography variant="bodyStrong" style={styles.optionText}>
            {option}
          </Typography>
        </PressableArea>
      ))}
    </View>
  );
}

function ResultRow({ option, count, percent, isWinner, isSelected }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const fillColor = applyOpacity(isWinner ? palette.accentFill : palette.outline, isWinner ? 0.3 : 0.2);
  const votes = t('polls.voteCount', { count });
  return (
    <View
      role="listitem"
      accessible
      style={[styles.option, { borderColor: isWinner ? palette.accent : palette.border }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor }]} />
      </View>
      <View style={styles.optionText}>
        <Typography variant="bodyStrong">{option}</Typography>
        <Typography variant="metadata" tone="secondary">
          {isSelected ? t('polls.includingYours', { votes }) : votes}
        </Typography>
      </View>
      {isWinner && <Icon name="trophy" size={16} tone="accent" />}
      <Typography variant="cardTitle">{t('polls.percent', { percent })}</Typography>
    </View>
  );
}

export function PollResults({ poll, selectedIndex }) {
  return (
    <View role="list" aria-label={poll.question} style={styles.options}>
      {summarizePollResults(poll).rows.map((row, index) => (
        <ResultRow key={index} {...row} isSelected={index === selectedIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  optionText: { flex: 1 },
  fill: { height: '100%' },
});

'use no memo';

import { FlexWidget, ListWidget, TextWidget } from 'react-native-android-widget';
import { applyOpacity, RADII, SIZES, SPACING } from '../theme/index.js';
import { TICK_CLICK_ACTION } from './widgetSettings.js';

// The library calls these components as plain functions: no hooks, no fragments, and none may return null.

function TaskRow({ row: { title, isDone, action }, doneLabel, colors }) {
  const markColors = isDone ? { backgroundColor: colors.accent } : { borderWidth: 2, borderColor: colors.outline };
  return (
    <FlexWidget
      clickAction={isDone ? 'OPEN_APP' : TICK_CLICK_ACTION}
      clickActionData={action}
      accessibilityLabel={isDone ? `${title}, ${doneLabel}` : title}
      style={styles.row}
    >
      <FlexWidget style={{ ...styles.mark, ...markColors }}>
        {isDone && <TextWidget text="✓" allowFontScaling={false} style={{ ...styles.label, color: colors.card }} />}
      </FlexWidget>
      <TextWidget
        text={title}
        maxLines={1}
        truncate="END"
        style={{ ...styles.rowTitle, color: isDone ? colors.muted : colors.text }}
      />
    </FlexWidget>
  );
}

function Header({ model: { title, rows, hasStreak, streak, labels }, colors }) {
  const progressText = `${rows.filter(({ isDone }) => isDone).length}/${rows.length}`;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={hasStreak ? `${title}, ${labels.streak} ${streak}` : title}
      style={styles.row}
    >
      <FlexWidget style={styles.heading}>
        <TextWidget text={title} style={{ ...styles.title, color: colors.text }} />
        {rows.length > 0 && <TextWidget text={progressText} style={{ ...styles.label, color: colors.muted }} />}
      </FlexWidget>
      {hasStreak && (
        <FlexWidget style={{ ...styles.pill, backgroundColor: applyOpacity(colors.warning, 0.18) }}>
          <TextWidget text={`🔥 ${streak}`} style={{ ...styles.label, color: colors.text }} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

export default function AndroidTodayWidget({ model, colors }) {
  const message = model.messages[model.state];
  return (
    <FlexWidget style={{ ...styles.widget, backgroundColor: colors.card }}>
      <Header model={model} colors={colors} />
      {model.state === 'tasks' ? (
        <ListWidget>
          {model.rows.map((row) => (
            <TaskRow key={row.key} row={row} doneLabel={model.labels.done} colors={colors} />
          ))}
        </ListWidget>
      ) : (
        <FlexWidget clickAction="OPEN_APP" accessibilityLabel={message} style={styles.messageArea}>
          <TextWidget
            text={message}
            style={{ ...styles.message, color: model.state === 'allDone' ? colors.success : colors.muted }}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
  },
  row: { width: 'match_parent', height: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { fontSize: 18, fontWeight: '800', marginRight: SPACING.sm },
  label: { fontSize: 13, fontWeight: '700' },
  pill: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.md },
  mark: {
    width: 24,
    height: 24,
    borderRadius: 12,
    marginRight: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rowTitle: { fontSize: 15, fontWeight: '600' },
  messageArea: { flex: 1, width: 'match_parent', alignItems: 'center', justifyContent: 'center' },
  message: { fontSize: 15, fontWeight: '600', textAlign: 'center' },
};

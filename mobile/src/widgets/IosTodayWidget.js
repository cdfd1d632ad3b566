import { Button, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  buttonStyle,
  containerBackground,
  contentShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  shapes,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Babel compiles this function to a string, which the widget extension evaluates with the components and modifiers of
 * @expo/ui as globals. It can use no other import and nothing else from this file.
 */
function IosTodayWidget(props, environment) {
  'widget';
  // WidgetKit draws a placeholder without props.
  if (!props?.rows) return <Image systemName="checklist" size={32} />;

  const { rows, labels } = props;
  const colors = props.colors[environment.colorScheme === 'light' ? 'light' : 'dark'];
  const lineCount = environment.widgetFamily === 'systemLarge' ? 6 : 2;
  const openRows = rows.filter((row) => !row.isDone);
  const columnCount = rows.length > lineCount ? 2 : 1;
  // A widget cannot scroll, so done rows are omitted when the rows exceed its capacity.
  const shownRows = (rows.length > lineCount * columnCount ? openRows : rows).slice(0, lineCount * columnCount);
  const lines = Array.from({ length: Math.ceil(shownRows.length / columnCount) }, (_value, index) =>
    shownRows.slice(index * columnCount, (index + 1) * columnCount),
  );

  const getTextModifiers = (size, weight, color) => [font({ size, weight }), foregroundStyle(color), lineLimit(2)];

  /** Returns the props that the extension merges into this timeline entry. */
  function tickRow(tappedRow) {
    if (tappedRow.isDone) return { rows };
    const newRows = rows.map((row) => (row.key === tappedRow.key ? Object.assign({}, row, { isDone: true }) : row));
    const reachedStreaks = props.nextStreaks
      .filter((next) => newRows.every((row) => row.isDone || row.action.routineId !== next.routineId))
      .map((next) => next.streak);
    return {
      rows: newRows,
      state: newRows.every((row) => row.isDone) ? 'allDone' : 'tasks',
      streak: reachedStreaks.reduce((highestStreak, streak) => Math.max(highestStreak, streak), props.streak),
      pendingActions: props.pendingActions.concat(Object.assign({ tappedAt: Date.now() }, tappedRow.action)),
    };
  }

  const renderRow = (row) => (
    <Button
      key={row.key}
      target={row.key}
      onPress={() => tickRow(row)}
      modifiers={[buttonStyle('plain'), accessibilityLabel(row.isDone ? `${row.title}, ${labels.done}` : row.title)]}
    >
      <HStack spacing={8} modifiers={[frame({ height: 44 }), contentShape(shapes.rectangle())]}>
        <Image
          systemName={row.isDone ? 'checkmark.circle.fill' : 'circle'}
          size={24}
          color={row.isDone ? colors.accent : colors.outline}
        />
        <Text modifiers={getTextModifiers(14, 'semibold', row.isDone ? colors.muted : colors.text)}>{row.title}</Text>
        <Spacer minLength={0} />
      </HStack>
    </Button>
  );

  const progressText = rows.length > 0 ? `${rows.length - openRows.length}/${rows.length}` : '';
  return (
    <VStack spacing={0} modifiers={[containerBackground(colors.card, 'widget')]}>
      <HStack spacing={6}>
        <Text modifiers={getTextModifiers(18, 'heavy', colors.text)}>{props.title}</Text>
        <Text modifiers={getTextModifiers(13, 'bold', colors.muted)}>{progressText}</Text>
        <Spacer />
        {props.hasStreak && (
          <HStack spacing={3}>
            <Image
              systemName="flame.fill"
              size={15}
              color={colors.warning}
              modifiers={[accessibilityLabel(labels.streak)]}
            />
            <Text modifiers={getTextModifiers(15, 'bold', colors.text)}>{String(props.streak)}</Text>
          </HStack>
        )}
      </HStack>
      {props.state === 'tasks' ? (
        lines.map((line) => (
          <HStack key={line[0].key} spacing={8}>
            {line.map(renderRow)}
          </HStack>
        ))
      ) : (
        <VStack>
          <Spacer />
          <Text modifiers={getTextModifiers(15, 'semibold', props.state === 'allDone' ? colors.success : colors.muted)}>
            {props.messages[props.state]}
          </Text>
          <Spacer />
        </VStack>
      )}
      <Spacer minLength={0} />
    </VStack>
  );
}

export default IosTodayWidget;

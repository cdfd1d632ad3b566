import Button from '@porchlight/mobile/src/components/Button.js';
import Card from '@porchlight/mobile/src/components/Card.js';
import CheckMark from '@porchlight/mobile/src/components/CheckMark.js';
import ListRow from '@porchlight/mobile/src/components/ListRow.js';
import Pill from '@porchlight/mobile/src/components/Pill.js';
import Typography from '@porchlight/mobile/src/components/Typography.js';
import AppearanceProvider from '@porchlight/mobile/src/context/AppearanceProvider.js';
import { RuntimeContext } from '@porchlight/mobile/src/context/contexts.js';
import { usePalette } from '@porchlight/mobile/src/hooks/useAppearance.js';
import { handleWidgetEvent } from '@porchlight/mobile/src/tasks/widget/widgetActions.js';
import { SIZES, SPACING } from '@porchlight/mobile/src/theme/index.js';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

function sendWidgetEvent(runtime, action) {
  const { widgetHost, crashReporter } = runtime.services;
  const renderModel = (model) => widgetHost.modelStore.setState({ model });
  handleWidgetEvent(runtime, { action, renderModel }).catch(crashReporter.reportError);
}

function WidgetCard({ model: { state, title, messages, labels, rows, hasStreak, streak }, onAction }) {
  return (
    <Card role="group" aria-label="Widget" style={styles.widget}>
      <View style={styles.header}>
        <Typography variant="heading">{title}</Typography>
        <Typography variant="chip" tone="muted" style={styles.progress}>
          {rows.length > 0 && `${rows.filter(({ isDone }) => isDone).length}/${rows.length}`}
        </Typography>
        {hasStreak && (
          <View role="img" aria-label={`${labels.streak} ${streak}`}>
            <Pill iconName="flame" tone="warning" label={String(streak)} />
          </View>
        )}
      </View>
      {state === 'tasks' ? (
        <ScrollView>
          {rows.map((row) => (
            <ListRow
              key={row.key}
              role="checkbox"
              aria-checked={row.isDone}
              title={row.title}
              titleTone={row.isDone ? 'muted' : 'text'}
              leading={<CheckMark isChecked={row.isDone} />}
              onPress={() => onAction(row.action)}
              style={styles.row}
            />
          ))}
        </ScrollView>
      ) : (
        <Typography
          variant="rowTitle"
          tone={state === 'allDone' ? 'success' : 'muted'}
          align="center"
          style={styles.message}
        >
          {messages[state]}
        </Typography>
      )}
    </Card>
  );
}

function PreviewPage({ runtime }) {
  const palette = usePalette();
  const { model } = useStore(runtime.services.widgetHost.modelStore);
  useEffect(() => sendWidgetEvent(runtime, null), [runtime]);
  return (
    <View role="main" style={[styles.page, { backgroundColor: palette.recessed }]}>
      <Typography role="heading" aria-level={1} variant="label" tone="muted">
        Home-screen widget preview
      </Typography>
      {model && <WidgetCard model={model} onAction={(action) => sendWidgetEvent(runtime, action)} />}
      <Button variant="text" label="Open Porchlight" onPress={() => location.assign('/')} />
    </View>
  );
}

/** Draws the widgets' model, and sends its taps to the handler that the Android widget calls. */
export default function WidgetPreview({ runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <AppearanceProvider>
        <PreviewPage runtime={runtime} />
      </AppearanceProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
  widget: { width: '100%', maxWidth: 340, height: 340, gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { flex: 1 },
  row: { minHeight: SIZES.touchTarget, paddingVertical: 0 },
  message: { margin: 'auto' },
});

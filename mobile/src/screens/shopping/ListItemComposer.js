import { LIMITS } from '@porchlight/common/limits';
import { SHOPPING_LIST_ID, splitTextLines } from '@porchlight/common/lists';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TextField from '../../components/forms/TextField.js';
import IconButton from '../../components/IconButton.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { getDeviceValue, setDeviceValue } from '../../store/deviceValues.js';
import { addListItems, getItemDraftKey, updateListItem } from '../../store/shopping.js';
import { SPACING } from '../../theme/index.js';
import ItemSuggestions from './ItemSuggestions.js';

const MAX_VISIBLE_LINES = 5;
const MAX_STORED_DRAFT_LENGTH = LIMITS.linesPerPaste * LIMITS.shortTextLength;

/** Like useState, but text that was not added is still there when the user returns to the list. */
function useDraftText(list) {
  const session = useSession();
  const key = getItemDraftKey(list);
  const [text, setText] = useState(() => getDeviceValue(session, key) ?? '');
  function updateText(newText) {
    setText(newText);
    if (newText.length <= MAX_STORED_DRAFT_LENGTH) setDeviceValue(session, key, newText || undefined);
  }
  return [text, updateText];
}

/** Returns a function that tells the user about the result of addListItems, unless it is one new row. */
function useReportAdditions() {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast, showUndoToast } = useOverlays();
  return (additions) => {
    const [{ item, qty }] = additions;
    if (additions.length > 1) showToast(t('list.addedCount', { count: additions.length }));
    else if (item?.checked) showToast(t('list.backOnList', { text: item.text }), 'information');
    else if (item && qty && qty !== item.qty) {
      showUndoToast(t('list.quantityChanged', { text: item.text, qty }), () =>
        updateListItem(session, { ...item, qty }, { qty: item.qty }),
      );
    } else if (item) showToast(t('list.alreadyOnList', { text: item.text }), 'information');
  };
}

/** The field is multiline, because a single-line field removes the line breaks of pasted text. */
function ListItemComposer({ list, autoFocus, onAdded }) {
  const { t } = useTranslation();
  const session = useSession();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const describeError = useDescribeError();
  const reportAdditions = useReportAdditions();
  const inputRef = useRef(null);
  const [text, setText] = useDraftText(list);
  const [errorMessage, setErrorMessage] = useState(null);
  const lines = splitTextLines(text);
  const showsSuggestions =
    list.listId === SHOPPING_LIST_ID && lines.length === 1 && lines[0].length <= LIMITS.shortTextLength;

  function handleChange(newText) {
    setText(newText);
    setErrorMessage(null);
  }

  function addText(addedText) {
    inputRef.current.focus();
    try {
      const additions = addListItems(session, { ...list, text: addedText });
      handleChange('');
      if (additions.length === 0) return;
      reportAdditions(additions);
      onAdded(additions.at(-1).id);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  /** Only a DOM keyboard event has `key`. A phone's return key calls onSubmitEditing. */
  function handleKeyPress(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    addText(text);
  }

  return (
    <View style={[styles.composer, { borderColor: palette.divider, paddingBottom: bottom + SPACING.md }]}>
      {showsSuggestions && <ItemSuggestions list={list} typedLine={lines[0]} onSelect={addText} />}
      <TextField
        ref={inputRef}
        label={t('shopping.newItem')}
        isLabelHidden
        placeholder={t('shopping.newItem')}
        hint={lines.length > 1 && t('list.pasteHint', { count: lines.length })}
        errorMessage={errorMessage}
        value={text}
        onChange={handleChange}
        autoFocus={autoFocus}
        multiline
        rows={Math.min(MAX_VISIBLE_LINES, text.split('\n').length)}
        submitBehavior="submit"
        enterKeyHint="next"
        onSubmitEditing={({ nativeEvent }) => addText(nativeEvent.text)}
        onKeyPress={handleKeyPress}
        trailing={<IconButton iconName="add" isFilled label={t('action.add')} onPress={() => addText(text)} />}
        style={styles.field}
        inputStyle={styles.input}
      />
    </View>
  );
}

export default memo(ListItemComposer);

const styles = StyleSheet.create({
  composer: { paddingTop: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
  field: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  input: { minHeight: 48, paddingVertical: 14 },
});

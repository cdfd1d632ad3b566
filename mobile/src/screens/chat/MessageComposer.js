import { LIMITS, MEGABYTE_BYTES } from '@porchlight/common/limits';
import { memo, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import ActionGradient from '../../components/ActionGradient.js';
import Button from '../../components/Button.js';
import { INPUT_STYLE } from '../../components/forms/InputBox.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import Notice from '../../components/Notice.js';
import ActionSheet from '../../components/overlays/ActionSheet.js';
import PressableArea from '../../components/PressableArea.js';
import { useAction } from '../../hooks/useAction.js';
import { usePalette, useTextStyle } from '../../hooks/useAppearance.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDocumentState, useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { describeErrorCode } from '../../i18n/describeErrors.js';
import { pickDraftFiles, removeDraftFile, resumeInterruptedPick } from '../../store/chat/draftFiles.js';
import { hasDraftContent, updateDraft } from '../../store/chat/drafts.js';
import { getDraftProblem, getMessageSource, sendDraft } from '../../store/chat/messages.js';
import { selectView } from '../../store/views.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';
import DraftFileTray from './DraftFileTray.js';
import Quotation from './Quotation.js';
import { useComposerInset } from './useComposerInset.js';
import { useDraft } from './useDraft.js';

const FILE_SOURCES = [
  { source: 'camera', iconName: 'camera', tone: 'accent' },
  { source: 'gallery', iconName: 'images', tone: 'success' },
  { source: 'file', iconName: 'document-text', tone: 'blue' },
];

const SendIcon = memo(function SendIcon() {
  return (
    <ActionGradient style={styles.sendCircle}>
      <Icon name="arrow-up" size={22} tone="onFill" />
    </ActionGradient>
  );
});

function ReplyPreview({ messageId, onCancel }) {
  const { t } = useTranslation();
  const { spaceId } = useSpace();
  const message = useDocumentState((state) =>
    selectView(state, getMessageSource(spaceId)).documentsById.get(messageId),
  );
  return (
    <View style={styles.replyRow}>
      <Quotation messageId={messageId} message={message} style={styles.quotation} />
      <IconButton iconName="close" tone="muted" label={t('chat.cancelReply')} onPress={onCancel} />
    </View>
  );
}

function MessageComposer({ threadId, inputRef, autoFocus, onSent }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const session = useSession();
  const { openSheet, showToast } = useOverlays();
  const describeError = useDescribeError();
  const textStyle = useTextStyle('message');
  const bottomInset = useComposerInset();
  const threadAddress = { spaceId: useSpace().spaceId, threadId };
  const draft = useDraft(threadAddress);
  const [isFocused, setIsFocused] = useState(false);
  const [pickFiles, isPicking] = useAction((source) => pickDraftFiles(session, threadAddress, source));
  const [removeFile] = useAction((file) => removeDraftFile(session, threadAddress, file));
  const changeDraft = (fields) => updateDraft(session, threadAddress, fields);
  const problem = getDraftProblem(draft);

  const [resumePick] = useAction(() => resumeInterruptedPick(session, threadAddress));
  const handleThreadOpen = useEffectEvent(resumePick);
  useEffect(() => {
    handleThreadOpen();
  }, [threadId]);

  function sendMessage() {
    try {
      sendDraft(session, threadAddress);
      onSent();
    } catch (error) {
      showToast(describeError(error), 'error');
    }
  }

  function openFileSourceMenu() {
    const limit = LIMITS.attachmentSizeBytes / MEGABYTE_BYTES;
    const actions = FILE_SOURCES.map(({ source, ...appearance }) => ({
      ...appearance,
      label: t(`attachment.source.${source}`),
      description: t(`attachment.source.${source}.description`, { limit }),
      onPress: () => pickFiles(source),
    }));
    openSheet(ActionSheet, { title: t('attachment.attach'), actions });
  }

  const barColors = { backgroundColor: palette.raised, borderColor: palette.divider };
  const restingBorderColor = isFocused ? palette.accent : palette.outline;
  const inputColors = {
    color: palette.text,
    backgroundColor: palette.recessed,
    borderColor: problem ? palette.error : restingBorderColor,
  };
  return (
    <View style={[styles.bar, barColors, { paddingBottom: bottomInset + SPACING.sm }]}>
      {problem && <Notice tone="error" message={describeErrorCode(problem)} />}
      {draft.failure && !problem && (
        <Notice tone="error" message={describeErrorCode(draft.failure)}>
          <Button variant="secondary" isCompact label={t('action.retry')} onPress={sendMessage} />
        </Notice>
      )}
      {draft.replyToId && (
        <ReplyPreview messageId={draft.replyToId} onCancel={() => changeDraft({ replyToId: null })} />
      )}
      {draft.files.length > 0 && <DraftFileTray files={draft.files} onRemove={removeFile} />}
      <View style={styles.inputRow}>
        {isPicking ? (
          <ActivityIndicator aria-label={t('attachment.preparing')} color={palette.accent} style={styles.control} />
        ) : (
          <IconButton
            iconName="add"
            tone="accent"
            size={28}
            label={t('attachment.attach')}
            onPress={openFileSourceMenu}
          />
        )}
        <TextInput
          ref={inputRef}
          multiline
          autoFocus={autoFocus}
          aria-label={t('chat.message')}
          aria-invalid={Boolean(problem)}
          placeholder={t('chat.message')}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.mode}
          value={draft.text}
          onChangeText={(text) => changeDraft({ text })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[INPUT_STYLE, textStyle, styles.input, inputColors]}
        />
        <PressableArea
          aria-label={t('chat.send')}
          isDisabled={!hasDraftContent(draft) || Boolean(problem) || isPicking}
          onPress={sendMessage}
          style={styles.control}
        >
          <SendIcon />
        </PressableArea>
      </View>
    </View>
  );
}

export default memo(MessageComposer);

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, padding: SPACING.sm, borderTopWidth: 1 },
  replyRow: { flexDirection: 'row', alignItems: 'center' },
  quotation: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  input: {
    minHeight: SIZES.touchTarget,
    maxHeight: 140,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.bubble,
  },
  control: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  sendCircle: { width: 40, height: 40, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});

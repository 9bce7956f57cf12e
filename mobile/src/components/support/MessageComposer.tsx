import { SUPPORT_LIMITS } from '@noonplate/contracts/constants';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { FieldError } from '@/components/forms/FieldError';
import { DiscardSheet } from '@/components/modals/DiscardSheet';
import {
  colors,
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
} from '@/theme';
import { formatCount } from '@/utils/text';

const MAX_FIELD_HEIGHT = 124;

interface MessageComposerProps {
  /** Disables sending, so that messages keep their order. */
  hasUnsentMessage: boolean;
  leading?: ReactNode;
  onSend: (text: string) => void;
}

export function MessageComposer({
  hasUnsentMessage,
  leading,
  onSend,
}: MessageComposerProps): ReactElement {
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const excessLength = text.length - SUPPORT_LIMITS.textLength;
  return (
    <>
      {excessLength > 0 && (
        <FieldError
          message={`That's ${formatCount(excessLength, 'character')} too long for one message.`}
        />
      )}
      <View style={styles.row}>
        {leading}
        <View style={styles.field}>
          {/* An invisible copy of the draft gives the field its height. */}
          <AppText aria-hidden style={styles.sizer}>{`${draft} `}</AppText>
          <TextInput
            multiline
            maxFontSizeMultiplier={maxFontScales.text}
            aria-label="Message"
            placeholder="Write a message"
            placeholderTextColor={colors.textSecondary}
            value={draft}
            onChangeText={setDraft}
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          color="white"
          isDisabled={!text || excessLength > 0 || hasUnsentMessage}
          onPress={() => {
            onSend(text);
            setDraft('');
          }}
          style={styles.sendButton}
        />
      </View>
      <DiscardSheet
        hasUnsavedInput={text !== ''}
        title="Discard this message?"
        message="You haven't sent it yet."
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1, minHeight: sizes.touchTarget },
  sizer: {
    maxHeight: MAX_FIELD_HEIGHT,
    padding: spacing.gutter,
    overflow: 'hidden',
    opacity: 0,
  },
  input: {
    ...typography.body,
    padding: spacing.gutter - 1,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.card,
    color: colors.text,
    textAlignVertical: 'top',
  },
  sendButton: { borderRadius: radii.full, backgroundColor: colors.primary },
});

import type { SupportMessage, SupportThread } from '@noonplate/contracts';
import type { SupportRole } from '@noonplate/contracts/constants';
import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { TextAction } from '@/components/base/TextAction';
import type { MessageSender } from '@/hooks/useMessageSender';
import { spacing } from '@/theme';
import { getErrorMessage } from '@/utils/errors';
import { formatLocalDate } from '@/utils/localDate';
import { formatLocalTime } from '@/utils/localTime';
import { SupportMessageItem } from './SupportMessageItem';

interface MessageListProps {
  readerRole: SupportRole;
  /** Undefined until the first message is sent. */
  thread?: SupportThread;
  sender: MessageSender;
  onOpenOrder: (orderId: string) => void;
}

function formatCaption({
  fromRole,
  isAutomatic,
  localTime,
}: SupportMessage): string {
  const time = formatLocalTime(localTime);
  if (fromRole === 'customer') {
    return time;
  }
  return `${isAutomatic ? 'Automatic reply' : 'Noonplate Support'} · ${time}`;
}

function UnsentMessage({
  text,
  sender,
}: {
  text: string;
  sender: MessageSender;
}): ReactElement {
  if (sender.isSending) {
    return <SupportMessageItem isOutgoing text={text} caption="Sending…" />;
  }
  return (
    <View>
      <SupportMessageItem
        isOutgoing
        hasFailed
        text={text}
        caption={
          sender.error
            ? `Not sent. ${getErrorMessage(sender.error)}`
            : 'Not sent.'
        }
      />
      <View style={styles.actions}>
        <TextAction
          label="Delete"
          color="textSecondary"
          onPress={sender.discardRequest}
        />
        <TextAction label="Retry" onPress={sender.retryRequest} />
      </View>
    </View>
  );
}

export function MessageList({
  readerRole,
  thread,
  sender,
  onOpenOrder,
}: MessageListProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}>
      <View role="log" aria-live="polite" style={styles.content}>
        {thread?.messages.map((message, index, messages) => {
          const { id, date, orderId, orderCode } = message;
          return (
            <Fragment key={id}>
              {date !== messages[index - 1]?.date && (
                <AppText
                  variant="captionStrong"
                  color="textSecondary"
                  align="center">
                  {formatLocalDate(date)}
                </AppText>
              )}
              <SupportMessageItem
                text={message.text}
                caption={formatCaption(message)}
                isOutgoing={message.fromRole === readerRole}
                isAutomatic={message.isAutomatic}
                attachment={
                  orderId && orderCode
                    ? {
                        label: `Order ${orderCode}`,
                        onPress: () => onOpenOrder(orderId),
                      }
                    : undefined
                }
              />
            </Fragment>
          );
        })}
        {thread?.status === 'closed' && (
          <AppText variant="caption" color="textSecondary" align="center">
            This conversation is closed. A new message reopens it.
          </AppText>
        )}
        {sender.unsentRequest && (
          <UnsentMessage text={sender.unsentRequest.text} sender={sender} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.md },
  actions: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.md },
});

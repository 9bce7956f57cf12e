import type { SupportThread } from '@noonplate/contracts';
import {
  SUPPORT_TOPICS,
  type SupportTopic,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { QueryView } from '@/components/feedback/QueryView';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { EmergencyNotice } from '@/components/support/EmergencyNotice';
import { MessageComposer } from '@/components/support/MessageComposer';
import { MessageList } from '@/components/support/MessageList';
import {
  AttachedOrder,
  AttachOrderButton,
} from '@/components/support/OrderAttachment';
import { TOPIC_LABELS } from '@/constants/supportLabels';
import { useMessageSender } from '@/hooks/useMessageSender';
import { useMarkRepliesRead, useSupportThread } from '@/hooks/useSupport';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { spacing } from '@/theme';

/** Without `threadId`, the first message creates the thread. */
export function SupportThreadScreen({
  navigation,
  route: { params },
}: CustomerScreenProps<'SupportThread'>): ReactElement {
  const { threadId } = params;
  const [orderId, setOrderId] = useState(params.orderId);
  const [selectedTopic, setSelectedTopic] = useState<SupportTopic>(
    params.topic ?? 'other',
  );
  const query = useSupportThread('customer', threadId);
  const sender = useMessageSender('customer', threadId, thread =>
    navigation.setParams({ threadId: thread.id }),
  );
  useMarkRepliesRead(query.data);
  const isEmpty = !threadId && !sender.unsentRequest;
  const topic = (query.data ?? sender.unsentRequest)?.topic ?? selectedTopic;
  const isUrgent = query.data?.isUrgent ?? topic === 'allergic_reaction';
  const threadTitle =
    threadId && !query.data ? 'Conversation' : TOPIC_LABELS[topic];

  function renderMessages(thread?: SupportThread): ReactElement {
    return (
      <MessageList
        readerRole="customer"
        thread={thread}
        sender={sender}
        onOpenOrder={id => navigation.push('OrderDetail', { orderId: id })}
      />
    );
  }

  return (
    <StackScreenLayout
      isScrollable={isEmpty}
      title={isEmpty ? 'New conversation' : threadTitle}
      offlineMessage="You're offline. Replies show when you reconnect."
      footer={
        <>
          {!!orderId && (
            <AttachedOrder
              orderId={orderId}
              onRemove={() => setOrderId(undefined)}
            />
          )}
          <MessageComposer
            hasUnsentMessage={!!sender.unsentRequest}
            leading={<AttachOrderButton onSelect={setOrderId} />}
            onSend={text => {
              sender.sendRequest({
                text,
                orderId,
                ...(!threadId && { topic }),
              });
              setOrderId(undefined);
            }}
          />
        </>
      }>
      {isEmpty ? (
        <>
          <AppText variant="heading">What is it about?</AppText>
          <View role="radiogroup" aria-label="Topic" style={styles.topics}>
            {SUPPORT_TOPICS.map(option => (
              <ChoiceChip
                key={option}
                role="radio"
                label={TOPIC_LABELS[option]}
                isSelected={option === topic}
                onPress={() => setSelectedTopic(option)}
              />
            ))}
          </View>
          {isUrgent && <EmergencyNotice />}
        </>
      ) : (
        <>
          {isUrgent && (
            <View style={styles.notice}>
              <EmergencyNotice />
            </View>
          )}
          {threadId ? (
            <QueryView query={query}>{renderMessages}</QueryView>
          ) : (
            renderMessages()
          )}
        </>
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  notice: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});

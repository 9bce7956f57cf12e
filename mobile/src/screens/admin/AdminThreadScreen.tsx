import type { SupportThread } from '@noonplate/contracts';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/base/IconButton';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { AgentPanel } from '@/components/support/AgentPanel';
import { MessageComposer } from '@/components/support/MessageComposer';
import { MessageList } from '@/components/support/MessageList';
import { useMessageSender } from '@/hooks/useMessageSender';
import { useSupportThread, useThreadCustomer } from '@/hooks/useSupport';
import type { AdminScreenProps } from '@/navigation/adminRoutes';
import { showToast } from '@/store/toasts';
import { startPhoneCall } from '@/utils/phoneCalls';

function CallButton({ thread }: { thread: SupportThread }): ReactNode {
  const phone = useThreadCustomer(thread).data?.phone;
  return (
    !!phone && (
      <IconButton
        icon="phone"
        label="Call the customer"
        onPress={() => startPhoneCall(phone)}
      />
    )
  );
}

export function AdminThreadScreen({
  navigation,
  route,
}: AdminScreenProps<'AdminThread'>): ReactElement {
  const { threadId } = route.params;
  const query = useSupportThread('agent', threadId);
  const sender = useMessageSender('agent', threadId);

  function openOrder(orderId: string): void {
    navigation.navigate('AdminOrder', { orderId });
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title={query.data?.customerName ?? 'Conversation'}
          onBack={() => navigation.goBack()}
          trailing={query.data && <CallButton thread={query.data} />}
        />
      }
      footer={
        query.data && (
          <MessageComposer
            hasUnsentMessage={!!sender.unsentRequest}
            onSend={text => sender.sendRequest({ text })}
          />
        )
      }>
      <QueryView query={query}>
        {thread => (
          <>
            <AgentPanel
              thread={thread}
              onOpenOrder={openOrder}
              onThreadClosed={() => {
                showToast({ tone: 'success', message: 'Conversation closed.' });
                navigation.goBack();
              }}
            />
            <MessageList
              readerRole="agent"
              thread={thread}
              sender={sender}
              onOpenOrder={openOrder}
            />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

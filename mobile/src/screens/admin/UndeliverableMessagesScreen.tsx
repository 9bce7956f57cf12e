import type { ResolveMessagesRequest } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { TextAction } from '@/components/base/TextAction';
import { EmptyView } from '@/components/feedback/EmptyView';
import { AppButton } from '@/components/forms/AppButton';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { AttentionCard } from '@/components/overview/AttentionCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAttentionList, useResolveMessages } from '@/hooks/useOverview';
import { showErrorToast, showToast } from '@/store/toasts';
import { formatCount } from '@/utils/text';

type IdRange = Omit<ResolveMessagesRequest, 'action'>;

const CHANNEL_LABELS = { push: 'Push', mail: 'Email', sms: 'Text message' };

export function UndeliverableMessagesScreen(): ReactElement {
  const messagesQuery = useAttentionList('undeliverable-messages');
  const isOnline = useIsOnline();
  const retry = useResolveMessages();
  const discard = useResolveMessages();
  const [discardRange, setDiscardRange] = useState<IdRange>();
  const newestId = messagesQuery.data?.[0]?.id;

  function retryMessages(range: IdRange): void {
    retry.mutate(
      { ...range, action: 'retry' },
      {
        onSuccess: () =>
          showToast({
            message: 'Sending again. Anything that fails returns here.',
          }),
        onError: showErrorToast,
      },
    );
  }

  function closeSheet(): void {
    setDiscardRange(undefined);
    discard.reset();
  }

  return (
    <StackScreenLayout
      isScrollable={false}
      title="Unsent messages"
      footer={
        newestId && (
          <>
            <AppButton
              label="Retry all"
              isDisabled={!isOnline}
              isLoading={retry.isPending}
              onPress={() => retryMessages({ maxId: newestId })}
            />
            <AppButton
              variant="outline"
              label="Discard all"
              isDisabled={!isOnline}
              onPress={() => setDiscardRange({ maxId: newestId })}
            />
          </>
        )
      }>
      <PagedList
        query={messagesQuery}
        getItemKey={message => message.id}
        renderItem={({ id, title, channel, recipient, ageDays }) => (
          <AttentionCard
            title={title}
            message={
              CHANNEL_LABELS[channel] + (recipient ? ` to ${recipient}` : '')
            }
            caption={`First tried ${formatCount(ageDays, 'day')} ago`}>
            <TextAction
              label="Discard"
              isDisabled={!isOnline}
              onPress={() => setDiscardRange({ minId: id, maxId: id })}
            />
            <TextAction
              label="Retry"
              isDisabled={!isOnline || retry.isPending}
              onPress={() => retryMessages({ minId: id, maxId: id })}
            />
          </AttentionCard>
        )}
        emptyView={
          <EmptyView
            icon="check-circle"
            title="No unsent messages"
            message="Messages appear here after three days of failed attempts."
          />
        }
      />
      {discardRange && (
        <ConfirmSheet
          requiresConnection
          isVisible
          title={
            discardRange.minId
              ? 'Discard this message?'
              : 'Discard all unsent messages?'
          }
          message="A discarded message is never sent."
          confirmLabel="Yes, discard"
          cancelLabel="Keep"
          isLoading={discard.isPending}
          error={discard.error}
          onConfirm={() =>
            discard.mutate(
              { ...discardRange, action: 'discard' },
              { onSuccess: closeSheet },
            )
          }
          onClose={closeSheet}
        />
      )}
    </StackScreenLayout>
  );
}

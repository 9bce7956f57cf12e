import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { TextAction } from '@/components/base/TextAction';
import { EmptyView } from '@/components/feedback/EmptyView';
import { Notice } from '@/components/feedback/Notice';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import type { MenuEditor } from '@/hooks/useMenuEditor';
import { sizes, spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';
import { formatLocalDate } from '@/utils/localDate';
import { formatLocalTime } from '@/utils/localTime';
import { findMenuItem, formatDraftSize } from '@/utils/menuDraft';
import { CoverageNotices } from './CoverageNotices';
import { MenuItemRow } from './MenuItemRow';
import { MergeNotice } from './MergeNotice';

interface DraftListProps {
  editor: MenuEditor;
  emptyAction: LabeledAction;
}

export function DraftList({
  editor,
  emptyAction,
}: DraftListProps): ReactElement {
  const { menu, draft, isChanged } = editor;
  const isEmpty = draft.length === 0;
  return (
    <>
      {editor.hasExpiredEdits && (
        <Notice
          tone="warning"
          title="Your changes weren't published"
          message={`They were still a draft when orders closed at ${formatLocalTime(CUTOFF_LOCAL_TIME)}.`}
          action={{ label: 'Got it', onPress: editor.clearExpiredEdits }}
        />
      )}
      {editor.isMerged && <MergeNotice />}
      {!isEmpty && menu.isPastCutoff && (
        <Notice icon="lock" message={ERROR_MESSAGES.cap_below_taken} />
      )}
      {!isEmpty && !menu.isPastCutoff && (
        <CoverageNotices
          date={menu.date}
          draft={draft}
          onAddDish={editor.addDish}
        />
      )}
      {(isChanged || !isEmpty) && (
        <View style={styles.status}>
          <AppText variant="label" color="textSecondary" style={styles.size}>
            {formatDraftSize(draft)}
          </AppText>
          {isChanged ? (
            <TextAction label="Discard draft" onPress={editor.discardDraft} />
          ) : (
            <Badge tone="success" label="Published" />
          )}
        </View>
      )}
      {isEmpty && (
        <EmptyView
          icon="calendar"
          title={`No dishes for ${formatLocalDate(menu.date, 'short')}`}
          message={
            menu.isPastCutoff
              ? "It's too late to order for today. Pick a later day."
              : "Add dishes, or start from another day's menu."
          }
          action={menu.isPastCutoff ? undefined : emptyAction}
        />
      )}
      {draft.map(item => (
        <MenuItemRow
          key={item.dish.id}
          {...item}
          publishedItem={findMenuItem(menu, item.dish.id)}
          errorMessage={editor.getItemError(item)}
          isEditable={!menu.isPastCutoff}
          onChangeCap={editor.setCap}
          onRemove={editor.removeDish}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  size: { flex: 1 },
});

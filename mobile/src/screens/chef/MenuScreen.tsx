import type { MenuCalendar } from '@noonplate/contracts';
import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/base/IconButton';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { CalendarLoader } from '@/components/menu/CalendarLoader';
import { CopySheet } from '@/components/menu/CopySheet';
import { DishPickerSheet } from '@/components/menu/DishPickerSheet';
import { DraftList } from '@/components/menu/DraftList';
import { MenuDateTabs } from '@/components/menu/MenuDateTabs';
import { PublishSheet } from '@/components/menu/PublishSheet';
import { UnpublishedNotice } from '@/components/menu/UnpublishedNotice';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type MenuEditor, useMenuEditor } from '@/hooks/useMenuEditor';
import { useMenu, useRefreshMenus } from '@/hooks/useMenus';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import type { ChefTabScreenProps } from '@/navigation/chefRoutes';
import { showToast } from '@/store/toasts';
import { spacing } from '@/theme';

const TITLE = 'Daily menu';

export function MenuScreen(props: ChefTabScreenProps<'Menu'>): ReactElement {
  return (
    <CalendarLoader title={TITLE}>
      {calendar => <DailyMenu {...props} calendar={calendar} />}
    </CalendarLoader>
  );
}

function DailyMenu({
  navigation,
  route,
  calendar,
}: ChefTabScreenProps<'Menu'> & { calendar: MenuCalendar }): ReactElement {
  const isOnline = useIsOnline();
  const date = useSelectedDate(calendar.today, route.params?.date);
  const setDate = useCallback(
    (nextDate: string) => navigation.setParams({ date: nextDate }),
    [navigation],
  );
  const menuQuery = useMenu(date);
  const refreshMenus = useRefreshMenus();
  const { editor, editedDates } = useMenuEditor(menuQuery.data, calendar.today);
  const [sheet, setSheet] = useState<'dishes' | 'copy' | 'publish'>();
  const closeSheet = (): void => setSheet(undefined);
  const copyAction = {
    isDisabled: !isOnline || !editor,
    onPress: () => setSheet('copy'),
  };

  function submitDraft({ draft, getItemError }: MenuEditor): void {
    Keyboard.dismiss();
    const invalidItem = draft.find(getItemError);
    if (invalidItem) {
      showToast({
        tone: 'error',
        message: [invalidItem.dish.name, getItemError(invalidItem)].join(': '),
      });
    } else {
      setSheet('publish');
    }
  }

  return (
    <ScreenLayout
      onRefresh={refreshMenus}
      header={
        <>
          <ScreenHeader
            title={TITLE}
            trailing={
              <IconButton icon="copy" label="Copy menus" {...copyAction} />
            }
          />
          <MenuDateTabs
            days={calendar.days}
            selectedDate={date}
            editedDatesKey={editedDates.join()}
            onSelect={setDate}
          />
        </>
      }
      offlineMessage="You're offline. Reconnect to publish."
      footer={
        editor &&
        !editor.menu.isPastCutoff && (
          <View style={styles.actions}>
            <AppButton
              variant="outline"
              // Two buttons fit a narrow screen only without it.
              icon={editor.isChanged ? undefined : 'plus'}
              label="Add a dish"
              onPress={() => setSheet('dishes')}
              style={styles.action}
            />
            {editor.isChanged && (
              <AppButton
                label={
                  editor.draft.length > 0 ? 'Publish menu' : 'Unpublish menu'
                }
                isDisabled={!isOnline}
                onPress={() => submitDraft(editor)}
                style={styles.action}
              />
            )}
          </View>
        )
      }>
      <UnpublishedNotice
        calendar={calendar}
        selectedDate={date}
        onSelect={setDate}
      />
      <QueryView query={menuQuery}>
        {() =>
          editor && (
            <DraftList
              key={date}
              editor={editor}
              emptyAction={{ label: 'Copy a menu', ...copyAction }}
            />
          )
        }
      </QueryView>
      {editor && sheet === 'dishes' && (
        <DishPickerSheet
          date={date}
          draft={editor.draft}
          onAdd={editor.addDish}
          onRemove={editor.removeDish}
          onClose={closeSheet}
        />
      )}
      {editor && sheet === 'copy' && (
        <CopySheet
          calendar={calendar}
          menu={editor.menu}
          onCopyDay={editor.copyMenu}
          onClose={closeSheet}
        />
      )}
      {editor && sheet === 'publish' && (
        <PublishSheet editor={editor} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

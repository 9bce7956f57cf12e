import type { MenuCalendar } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useMenuCalendar } from '@/hooks/useMenus';

interface CalendarLoaderProps {
  /** The header of the loading, error and offline states. */
  title: string;
  children: (calendar: MenuCalendar) => ReactElement;
}

/** Renders a screen once the kitchen's dates are loaded. */
export function CalendarLoader({
  title,
  children,
}: CalendarLoaderProps): ReactElement {
  const calendarQuery = useMenuCalendar();
  return calendarQuery.data ? (
    children(calendarQuery.data)
  ) : (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <QueryView query={calendarQuery}>{() => null}</QueryView>
    </ScreenLayout>
  );
}

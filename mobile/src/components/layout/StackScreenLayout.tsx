import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ScreenLayout } from './ScreenLayout';

/** A `ScreenLayout` whose header has a title and a Back button. */
export function StackScreenLayout({
  title,
  ...layoutProps
}: { title: string } & Omit<
  ComponentProps<typeof ScreenLayout>,
  'header'
>): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      {...layoutProps}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';

export function PlanLayout({
  title,
  ...layoutProps
}: { title: string } & ComponentProps<typeof ScreenLayout>): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      {...layoutProps}
    />
  );
}

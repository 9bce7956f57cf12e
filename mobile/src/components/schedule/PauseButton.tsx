import { type ReactElement, useState } from 'react';
import { TextAction } from '@/components/base/TextAction';
import { useToday } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PauseSheet } from './PauseSheet';

export function PauseButton(): ReactElement {
  const isOnline = useIsOnline();
  const { data: today } = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <TextAction
        label="Pause meals"
        isDisabled={!isOnline || !today}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && today && (
        <PauseSheet today={today} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

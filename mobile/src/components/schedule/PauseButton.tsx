import { type ReactNode, useState } from 'react';
import { TextAction } from '@/components/base/TextAction';
import { useToday } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSchedule } from '@/hooks/useSchedule';
import { PauseSheet } from './PauseSheet';

/** Renders nothing during an automatic pause, which only Resume ends. */
export function PauseButton(): ReactNode {
  const isOnline = useIsOnline();
  const { data: today } = useToday();
  const { data: schedule } = useSchedule();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pause = schedule?.pause ?? null;

  return (
    (!pause || pause.reason === 'customer') && (
      <>
        <TextAction
          label={pause ? 'Change pause' : 'Pause meals'}
          isDisabled={!isOnline || !today || !schedule}
          onPress={() => setIsSheetVisible(true)}
        />
        {isSheetVisible && today && (
          <PauseSheet
            today={today}
            pause={pause}
            onClose={() => setIsSheetVisible(false)}
          />
        )}
      </>
    )
  );
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  computeNewYorkInstant,
  formatNewYorkTime,
} from '../../client/newYorkTime';
import { PanelSection } from './PanelSection';
import { clockQuery, devApi } from './queries';

const CLOCK_TARGETS = [
  { label: '09:29', localTime: '09:29', dayOffset: 0 },
  { label: '09:31', localTime: '09:31', dayOffset: 0 },
  { label: 'Noon', localTime: '12:00', dayOffset: 0 },
  { label: '18:00', localTime: '18:00', dayOffset: 0 },
  { label: 'Next morning', localTime: '08:15', dayOffset: 1 },
];

export function ClockSection({
  onChange,
}: {
  onChange: () => void;
}): ReactElement {
  const queryClient = useQueryClient();
  const { data: now, error } = useQuery(clockQuery);
  const advanceClock = useMutation({
    mutationFn: async (instant: Date) => {
      await devApi.setTime(instant);
      await devApi.runJobs();
    },
    onSettled: () => {
      onChange();
      return queryClient.invalidateQueries();
    },
  });

  return (
    <PanelSection title="Clock" error={error ?? advanceClock.error}>
      {now && (
        <>
          <div className="row">
            <time className="clock" dateTime={now.toISOString()}>
              {formatNewYorkTime(now, 'HH:mm')}
            </time>
            <span>{formatNewYorkTime(now, 'EEE, MMM d')} in New York</span>
          </div>
          <div className="buttons">
            {CLOCK_TARGETS.map(({ label, localTime, dayOffset }) => {
              const instant = computeNewYorkInstant(now, localTime, dayOffset);
              return (
                <button
                  key={label}
                  type="button"
                  disabled={advanceClock.isPending || instant <= now}
                  onClick={() => advanceClock.mutate(instant)}>
                  {label}
                </button>
              );
            })}
          </div>
        </>
      )}
      <small>
        {advanceClock.isPending
          ? 'Running jobs…'
          : 'Moves forward only, then runs the jobs that are due.'}
      </small>
    </PanelSection>
  );
}

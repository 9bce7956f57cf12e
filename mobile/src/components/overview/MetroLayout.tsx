import type { Metro } from '@noonplate/contracts';
import { useAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { ChipRow } from '@/components/forms/ChipRow';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useMetros } from '@/hooks/useMetros';
import { selectedMetroIdAtom } from '@/store/selectedMetro';
import { formatMetroLabel } from '@/utils/metroLabel';

interface MetroLayoutProps {
  header: ReactNode;
  onCreateMetro: () => void;
  /** The content scrolls itself. */
  children: (metro: Metro) => ReactNode;
}

/** A screen about one metro, with the choice of metro above its content. */
export function MetroLayout({
  header,
  onCreateMetro,
  children,
}: MetroLayoutProps): ReactElement {
  const metrosQuery = useMetros();
  const [selectedId, setSelectedId] = useAtom(selectedMetroIdAtom);
  const metros = metrosQuery.data ?? [];
  const metro =
    metros.find(({ id }) => id === selectedId) ??
    metros.find(({ isActive }) => isActive) ??
    metros[0];
  return (
    <ScreenLayout isScrollable={false} header={header}>
      <QueryView query={metrosQuery}>
        {() =>
          metro ? (
            <>
              {metros.length > 1 && (
                <ChipRow label="Metro">
                  {metros.map(option => (
                    <ChoiceChip
                      key={option.id}
                      role="radio"
                      label={formatMetroLabel(option)}
                      isSelected={option.id === metro.id}
                      onPress={() => setSelectedId(option.id)}
                    />
                  ))}
                </ChipRow>
              )}
              {children(metro)}
            </>
          ) : (
            <EmptyView
              icon="map-pin"
              title="Open your first metro"
              message="Set its kitchen and delivery area, then invite a chef and a courier."
              action={{ label: 'Create a metro', onPress: onCreateMetro }}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}

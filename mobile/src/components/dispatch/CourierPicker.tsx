import type { CourierProgress } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { useDispatchSummary } from '@/hooks/useDispatch';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

interface CourierPickerProps {
  metroId: string;
  excludedId: string | null;
  value: CourierProgress | undefined;
  onChange: (courier: CourierProgress) => void;
}

/** Offers the metro's on-duty couriers. */
export function CourierPicker({
  metroId,
  excludedId,
  value,
  onChange,
}: CourierPickerProps): ReactElement {
  const summaryQuery = useDispatchSummary(metroId);
  return (
    <QueryView query={summaryQuery}>
      {summary => {
        const couriers = summary.couriers.filter(
          ({ id, isOnDuty }) => isOnDuty && id !== excludedId,
        );
        return couriers.length === 0 ? (
          <Notice message="No other courier is on duty. Put one on duty in Dispatch first." />
        ) : (
          <View role="radiogroup" aria-label="Courier" style={styles.couriers}>
            {couriers.map(courier => (
              <ChoiceTile
                key={courier.id}
                role="radio"
                label={courier.name}
                description={`${formatCount(courier.orderCount - courier.finishedCount, 'order')} left`}
                isSelected={courier.id === value?.id}
                onPress={() => onChange(courier)}
              />
            ))}
          </View>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({ couriers: { gap: spacing.sm } });

import { TOP_UP_AMOUNTS_CENTS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { colors, radii, spacing } from '@/theme';
import { formatCents } from '@/utils/money';

interface CashCardProps {
  cashCents: number;
  isTopUpDisabled: boolean;
  onTopUp: (amountCents: number) => void;
}

export function CashCard({
  cashCents,
  isTopUpDisabled,
  onTopUp,
}: CashCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`Cash balance ${formatCents(cashCents)}`}>
        <AppText color="white">Cash balance</AppText>
        <AppText variant="display" color="white">
          {formatCents(cashCents)}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {TOP_UP_AMOUNTS_CENTS.map(amountCents => (
          <AppPressable
            key={amountCents}
            aria-label={`Top up $${amountCents / 100}`}
            isDisabled={isTopUpDisabled}
            onPress={() => onTopUp(amountCents)}
            style={styles.button}>
            <AppText variant="bodyStrong" color="brandText">
              + ${amountCents / 100}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
});

import type { Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { AppButton } from '@/components/forms/AppButton';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { colors, spacing } from '@/theme';
import { formatRecallMessage } from '@/utils/allergies';
import { formatRefundMessage } from '@/utils/orderOutcome';

/** Larger than a `Notice`, since overlooking it is dangerous. */
export function RecallNotice({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  return (
    <Card variant="filled" style={styles.card}>
      <View role="alert" aria-live="assertive" style={styles.text}>
        <View style={styles.titleRow}>
          <Icon name="alert-octagon" size={24} color="error" />
          <AppText variant="heading" color="error" style={styles.title}>
            Do not eat this meal
          </AppText>
        </View>
        <AppText variant="bodyStrong" color="error">
          {formatRecallMessage(order)}
        </AppText>
        {(order.state === 'failed' || order.refundedCents > 0) && (
          <AppText color="error">{formatRefundMessage(order)}</AppText>
        )}
      </View>
      <AppButton
        icon="message-circle"
        label="Get help"
        onPress={() =>
          navigation.navigate('SupportThread', { orderId: order.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, backgroundColor: colors.errorTint },
  text: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

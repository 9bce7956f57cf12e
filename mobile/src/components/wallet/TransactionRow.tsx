import type { WalletTransaction } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { formatLocalDate } from '@/utils/localDate';
import {
  formatTransactionAmount,
  getTransactionLabel,
  isCredit,
} from '@/utils/walletTransaction';

/** Opens the transaction's order, when it has one. */
export function TransactionRow({
  transaction,
  role,
}: {
  transaction: WalletTransaction;
  /** Only inside an element with the role `list`. */
  role?: 'listitem';
}): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const { icon, title, detail } = getTransactionLabel(transaction);
  const { orderId } = transaction;
  const date = formatLocalDate(transaction.date, 'monthDay');
  return (
    <View role={role} accessible={orderId === null}>
      <SettingsRow
        icon={icon}
        title={title}
        maxTitleLines={2}
        subtitle={detail ? `${date} · ${detail}` : date}
        onPress={
          orderId === null
            ? undefined
            : () => navigation.navigate('OrderDetail', { orderId })
        }
        trailing={
          <AppText
            variant="bodyStrong"
            color={isCredit(transaction) ? 'success' : 'text'}>
            {formatTransactionAmount(transaction)}
          </AppText>
        }
      />
    </View>
  );
}

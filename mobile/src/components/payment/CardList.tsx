import type { PaymentMethod } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { Icon } from '@/components/base/Icon';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { spacing } from '@/theme';
import { formatCardExpiry, formatCardName } from '@/utils/paymentMethod';
import { CardSheet } from './CardSheet';

function CardStatus({
  card: { isDefault, expiryStatus },
}: {
  card: PaymentMethod;
}): ReactElement {
  if (!isDefault && expiryStatus === 'valid') {
    return <Icon name="chevron-right" color="textSecondary" />;
  }
  return (
    <View style={styles.badges}>
      {isDefault && <Badge label="Default" />}
      {expiryStatus === 'expiring' && <Badge tone="warning" label="Expiring" />}
      {expiryStatus === 'expired' && <Badge tone="error" label="Expired" />}
    </View>
  );
}

export function CardList({ cards }: { cards: PaymentMethod[] }): ReactElement {
  const [selectedCard, setSelectedCard] = useState<PaymentMethod | null>(null);
  const defaultStatus = cards.find(card => card.isDefault)?.expiryStatus;

  return (
    <View>
      {cards.map(card => (
        <SettingsRow
          key={card.id}
          icon="credit-card"
          title={formatCardName(card)}
          subtitle={formatCardExpiry(card)}
          trailing={<CardStatus card={card} />}
          onPress={() => setSelectedCard(card)}
        />
      ))}
      {cards.length === 0 && (
        <Notice
          tone="warning"
          title="No card saved"
          message="Add one to pay for meals that your coins and wallet don't cover."
        />
      )}
      {defaultStatus === 'expiring' && (
        <Notice
          tone="warning"
          title="Your default card expires soon"
          message="Add its replacement to keep your meals coming."
        />
      )}
      {defaultStatus === 'expired' && (
        <Notice
          tone="error"
          title="Your default card has expired"
          message="Use another card to keep your meals coming."
        />
      )}
      {selectedCard && (
        <CardSheet
          card={selectedCard}
          isLastCard={cards.every(card => card.id === selectedCard.id)}
          onClose={() => setSelectedCard(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacing.xxs },
});

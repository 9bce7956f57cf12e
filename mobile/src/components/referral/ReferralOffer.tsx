import {
  COIN_VALIDITY_DAYS,
  REFERRAL_REWARD_COINS,
} from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TitledSection } from '@/components/layout/TitledSection';
import { colors, radii, spacing } from '@/theme';
import { formatCents } from '@/utils/money';

export function ReferralOffer({
  referralCode,
}: {
  referralCode: string;
}): ReactElement {
  return (
    <View style={styles.offer}>
      <View style={styles.card}>
        <AppText variant="heading" color="white" align="center">
          {REFERRAL_REWARD_COINS} coins for every friend
        </AppText>
        <View style={styles.codePanel}>
          <AppText variant="caption" color="textSecondary">
            Your code
          </AppText>
          <AppText selectable variant="title" style={styles.code}>
            {referralCode}
          </AppText>
        </View>
      </View>
      <TitledSection title="How it works">
        <SettingsRow
          icon="send"
          title="Share your code"
          subtitle="Your friend signs up with it"
        />
        <SettingsRow
          icon="truck"
          title="They get a meal"
          subtitle="Their first paid order is delivered"
        />
        <SettingsRow
          icon="award"
          title={`You earn ${REFERRAL_REWARD_COINS} coins`}
          subtitle={`${formatCents(REFERRAL_REWARD_COINS)} toward meals, good for ${COIN_VALIDITY_DAYS} days`}
        />
      </TitledSection>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.gutter, paddingBottom: spacing.gutter },
  card: {
    gap: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  codePanel: {
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.gutter,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  code: { letterSpacing: spacing.xxs },
});

import type { Referral } from '@noonplate/contracts';
import type { ReferralEndReason } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import type { IconName } from '@/components/base/Icon';
import { SettingsRow } from '@/components/base/SettingsRow';
import type { Tone } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

const END_REASON_MESSAGES: Record<ReferralEndReason, string> = {
  self_referral: "Shares an email, phone or card with you, so it doesn't count",
  account_deleted: 'Left before their first delivery',
};

interface ReferralStatus {
  icon: IconName;
  tone: Tone;
  label: string;
  message: string;
}

function getReferralStatus({
  state,
  endReason,
  coins,
  signUpDate,
}: Referral): ReferralStatus {
  if (endReason) {
    return {
      icon: 'user-x',
      tone: 'neutral',
      label: 'No coins',
      message: END_REASON_MESSAGES[endReason],
    };
  }
  if (state === 'qualified') {
    return {
      icon: 'user-check',
      tone: 'success',
      label: `+${formatCount(coins, 'coin')}`,
      message: 'First meal delivered',
    };
  }
  return {
    icon: 'user',
    tone: 'info',
    label: 'Pending',
    message: `Joined ${formatLocalDate(signUpDate, 'monthDay')}. No delivery yet`,
  };
}

export function ReferralRow({
  referral,
}: {
  referral: Referral;
}): ReactElement {
  const { icon, tone, label, message } = getReferralStatus(referral);
  return (
    <SettingsRow
      icon={icon}
      title={referral.inviteeName ?? 'Deleted account'}
      subtitle={message}
      trailing={<Badge tone={tone} label={label} />}
    />
  );
}

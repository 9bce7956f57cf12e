import type { SupportTopic } from '@noonplate/contracts/constants';
import type { FeatherIconName } from '@react-native-vector-icons/feather/static';

export const TOPIC_LABELS: Record<SupportTopic, string> = {
  delivery: 'Delivery',
  meal: 'Meal',
  payment: 'Payment',
  allergic_reaction: 'Allergic reaction',
  other: 'General question',
};

export const TOPIC_ICONS: Record<SupportTopic, FeatherIconName> = {
  delivery: 'truck',
  meal: 'shopping-bag',
  payment: 'credit-card',
  allergic_reaction: 'alert-triangle',
  other: 'message-circle',
};

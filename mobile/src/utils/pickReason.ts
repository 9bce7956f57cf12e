import type { PickReason } from '@noonplate/contracts/constants';

const CUSTOMER_LABELS: Record<PickReason, string> = {
  favorite: 'One of your favorites',
  rated_highly: 'You rated this dish highly',
  liked_tag: 'Like other dishes you rate highly',
  popular: 'Popular with other customers',
  calorie_match: 'Close to your calorie target',
  variety: 'Something different this week',
  preference_match: 'Fits your preferences',
  chef_choice: 'Chosen for you by the chef',
  customer_choice: 'You chose this dish',
};

const CHEF_LABELS: Record<PickReason, string> = {
  favorite: 'A favorite',
  rated_highly: 'Rated this dish highly',
  liked_tag: 'Rates similar dishes highly',
  popular: 'Popular with others',
  calorie_match: 'Close to calorie target',
  variety: 'For variety this week',
  preference_match: 'Fits their preferences',
  chef_choice: 'Chosen by chef',
  customer_choice: 'Chosen by customer',
};

/** Flavor tags are stored in lowercase. These are proper adjectives. */
const CUISINE_NAMES = [
  'American',
  'Argentine',
  'Brazilian',
  'Cajun',
  'Californian',
  'Caribbean',
  'Chinese',
  'Cuban',
  'Ethiopian',
  'Filipino',
  'French',
  'Greek',
  'Hawaiian',
  'Indian',
  'Italian',
  'Japanese',
  'Korean',
  'Lebanese',
  'Mediterranean',
  'Mexican',
  'Middle Eastern',
  'Moroccan',
  'Peruvian',
  'Spanish',
  'Thai',
  'Turkish',
  'Vietnamese',
  'West African',
];

export function formatPickReason(
  reason: PickReason,
  reasonTag: string | null,
  role: 'customer' | 'chef' = 'customer',
): string {
  if (reason !== 'liked_tag' || reasonTag === null) {
    return (role === 'chef' ? CHEF_LABELS : CUSTOMER_LABELS)[reason];
  }
  const tagName =
    CUISINE_NAMES.find(name => name.toLowerCase() === reasonTag) ?? reasonTag;
  return `${role === 'chef' ? 'Rates' : 'You rate'} ${tagName} dishes highly`;
}

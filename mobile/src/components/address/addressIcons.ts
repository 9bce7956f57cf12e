import type { AddressLabel } from '@noonplate/contracts/constants';
import type { IconName } from '@/components/base/Icon';

export const ADDRESS_ICONS: Record<AddressLabel, IconName> = {
  home: 'home',
  office: 'briefcase',
  other: 'map-pin',
};

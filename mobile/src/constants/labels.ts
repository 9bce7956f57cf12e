import type {
  AddressLabel,
  Allergen,
  Diet,
  Role,
} from '@noonplate/contracts/constants';

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  milk: 'Milk',
  eggs: 'Eggs',
  fish: 'Fish',
  shellfish: 'Shellfish',
  tree_nuts: 'Tree nuts',
  peanuts: 'Peanuts',
  wheat: 'Wheat',
  soy: 'Soy',
  sesame: 'Sesame',
};

export const DIET_LABELS: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  keto: 'Keto',
  halal: 'Halal',
  gluten_free: 'Gluten-free',
};

export const ADDRESS_LABEL_NAMES: Record<AddressLabel, string> = {
  home: 'Home',
  office: 'Office',
  other: 'Other',
};

export const ROLE_LABELS: Record<Role, string> = {
  customer: 'Customer',
  chef: 'Chef',
  courier: 'Courier',
  admin: 'Admin',
};

import type {
  AddressRequest,
  Allergen,
  Diet,
  PreferencesRequest,
} from '@noonplate/contracts';

export interface SeedDish {
  /** Also names the dish's picture, `dev/seed/pictures/<slug>.webp`. */
  slug: string;
  name: string;
  description: string;
  chefNote: string;
  ingredients: string[];
  allergens: Allergen[];
  dietTags: Diet[];
  flavorTags: string[];
  calories: number;
  proteinGrams: number;
  carbGrams: number;
  fatGrams: number;
  priceCents: number;
}

export interface SeedMetro {
  name: string;
  kitchenZip: string;
}

export interface SeedCustomer {
  name: string;
  email: string;
  preferences: PreferencesRequest;
  /** Index 0 is the default address. */
  addresses: AddressRequest[];
  /** ISO weekdays with a delivery: 1 is Monday, 7 is Sunday. */
  weekdays: number[];
}

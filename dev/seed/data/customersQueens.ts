import type { SeedCustomer } from './types';

export const QUEENS_CUSTOMERS: SeedCustomer[] = [
  {
    name: 'Nikos Papadakis',
    email: 'nikos.papadakis@example.com',
    preferences: {
      diets: [],
      allergens: [],
      dislikes: ['cilantro'],
      mealsPerDay: 2,
    },
    addresses: [
      {
        label: 'home',
        street: '23-18 31st St',
        unit: 'Apt 2F',
        zip: '11105',
        windowStart: '12:30',
        windowEnd: '14:30',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Anjali Mehta',
    email: 'anjali.mehta@example.com',
    preferences: {
      diets: ['vegetarian'],
      allergens: [],
      dislikes: ['egg'],
      calorieTarget: 600,
      mealsPerDay: 4,
    },
    addresses: [
      {
        label: 'home',
        street: '35-24 78th St',
        unit: 'Apt 41',
        zip: '11372',
        windowStart: '12:00',
        windowEnd: '14:00',
        instructions: 'Enter through the courtyard.',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Wei Chen',
    email: 'wei.chen@example.com',
    preferences: {
      diets: [],
      allergens: ['milk'],
      dislikes: [],
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'office',
        street: '28-07 Jackson Ave',
        unit: 'Floor 7',
        zip: '11101',
        windowStart: '12:00',
        windowEnd: '13:00',
        instructions: 'Leave on the lobby delivery shelf.',
      },
    ],
    weekdays: [1, 2, 3, 4, 5],
  },
  {
    name: 'Camila Restrepo',
    email: 'camila.restrepo@example.com',
    preferences: {
      diets: ['gluten_free'],
      allergens: [],
      dislikes: [],
      calorieTarget: 600,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'office',
        street: '28-07 Jackson Ave',
        unit: 'Floor 15',
        zip: '11101',
        windowStart: '12:00',
        windowEnd: '13:30',
      },
    ],
    weekdays: [1, 2, 3, 4, 5],
  },
  {
    name: 'Farhan Chowdhury',
    email: 'farhan.chowdhury@example.com',
    preferences: {
      diets: ['halal'],
      allergens: ['shellfish'],
      dislikes: [],
      mealsPerDay: 3,
    },
    addresses: [
      {
        label: 'home',
        street: '39-60 54th St',
        unit: 'Apt 5H',
        zip: '11377',
        windowStart: '13:00',
        windowEnd: '15:00',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Tenzin Dolma',
    email: 'tenzin.dolma@example.com',
    preferences: {
      diets: [],
      allergens: [],
      dislikes: ['shrimp'],
      calorieTarget: 650,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'home',
        street: '43-10 44th St',
        unit: 'Apt 3B',
        zip: '11104',
        windowStart: '11:30',
        windowEnd: '13:30',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Maricel Reyes',
    email: 'maricel.reyes@example.com',
    preferences: {
      diets: [],
      allergens: ['tree_nuts'],
      dislikes: [],
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'office',
        street: '47-10 Austell Pl',
        unit: 'Floor 2',
        zip: '11101',
        windowStart: '11:00',
        windowEnd: '12:30',
      },
    ],
    weekdays: [1, 2, 4, 6],
  },
  {
    name: 'Benjamin Adler',
    email: 'benjamin.adler@example.com',
    preferences: {
      diets: ['keto'],
      allergens: [],
      dislikes: ['tuna'],
      calorieTarget: 650,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'home',
        street: '46-10 Center Blvd',
        unit: 'Apt 1712',
        zip: '11109',
        windowStart: '12:00',
        windowEnd: '14:00',
        instructions: 'Leave with the concierge.',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Fatou Diallo',
    email: 'fatou.diallo@example.com',
    preferences: {
      diets: ['halal', 'pescatarian'],
      allergens: [],
      dislikes: [],
      mealsPerDay: 2,
    },
    addresses: [
      {
        label: 'home',
        street: '31-42 29th St',
        unit: 'Apt 1R',
        zip: '11106',
        windowStart: '12:30',
        windowEnd: '14:00',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Josephine Russo',
    email: 'josephine.russo@example.com',
    preferences: {
      diets: [],
      allergens: [],
      otherAllergies: ['kiwi'],
      dislikes: ['onion'],
      calorieTarget: 500,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'home',
        street: '25-40 Steinway St',
        unit: 'Apt 2',
        zip: '11103',
        windowStart: '11:00',
        windowEnd: '13:00',
        instructions: 'Give me a minute to reach the door.',
      },
    ],
    weekdays: [6, 7],
  },
];

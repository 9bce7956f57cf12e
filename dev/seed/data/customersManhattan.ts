import type { SeedCustomer } from './types';

/** Manhattan outside Midtown. */
export const MANHATTAN_CUSTOMERS: SeedCustomer[] = [
  {
    name: 'Elena Petrova',
    email: 'elena.petrova@example.com',
    preferences: {
      diets: ['pescatarian'],
      allergens: ['tree_nuts'],
      dislikes: [],
      calorieTarget: 550,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'office',
        street: '120 Broadway',
        unit: 'Suite 1830',
        zip: '10271',
        windowStart: '12:00',
        windowEnd: '13:00',
        instructions: 'Check in at the security desk.',
      },
      {
        label: 'home',
        street: '310 E 9th St',
        unit: 'Apt 4',
        zip: '10003',
        windowStart: '12:30',
        windowEnd: '14:00',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Omar Siddiqui',
    email: 'omar.siddiqui@example.com',
    preferences: {
      diets: ['halal'],
      allergens: [],
      dislikes: [],
      calorieTarget: 700,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'office',
        street: '120 Broadway',
        unit: 'Floor 32',
        zip: '10271',
        windowStart: '12:00',
        windowEnd: '13:30',
      },
    ],
    weekdays: [1, 2, 3, 4, 5],
  },
  {
    name: 'Grace Kim',
    email: 'grace.kim@example.com',
    preferences: {
      diets: [],
      allergens: ['peanuts', 'tree_nuts'],
      dislikes: [],
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'office',
        street: '111 Eighth Ave',
        unit: 'Floor 4',
        zip: '10011',
        windowStart: '12:30',
        windowEnd: '13:30',
        instructions: 'Please hand it to me in person.',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Luca Moretti',
    email: 'luca.moretti@example.com',
    preferences: {
      diets: [],
      allergens: [],
      dislikes: ['tofu'],
      mealsPerDay: 2,
    },
    addresses: [
      {
        label: 'home',
        street: '88 Bleecker St',
        unit: 'Apt 5B',
        zip: '10012',
        windowStart: '13:00',
        windowEnd: '15:00',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Naomi Feldman',
    email: 'naomi.feldman@example.com',
    preferences: {
      diets: ['vegan'],
      allergens: [],
      dislikes: [],
      calorieTarget: 550,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'office',
        street: '75 Varick St',
        unit: 'Floor 8',
        zip: '10013',
        windowStart: '12:00',
        windowEnd: '13:00',
      },
    ],
    weekdays: [1, 3, 5],
  },
  {
    name: 'Andre Baptiste',
    email: 'andre.baptiste@example.com',
    preferences: {
      diets: [],
      allergens: [],
      otherAllergies: ['mustard'],
      dislikes: [],
      mealsPerDay: 3,
    },
    addresses: [
      {
        label: 'home',
        street: '230 W 122nd St',
        unit: 'Apt 2',
        zip: '10027',
        windowStart: '12:00',
        windowEnd: '14:00',
        instructions: 'Use the top bell.',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Margaret Whitfield',
    email: 'margaret.whitfield@example.com',
    preferences: {
      diets: [],
      allergens: ['fish', 'shellfish'],
      dislikes: ['chili'],
      calorieTarget: 500,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'home',
        street: '170 E 77th St',
        unit: 'Apt 9A',
        zip: '10075',
        windowStart: '11:30',
        windowEnd: '13:00',
        instructions: 'Leave with the doorman.',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Rafael Santos',
    email: 'rafael.santos@example.com',
    preferences: {
      diets: ['keto', 'gluten_free'],
      allergens: [],
      dislikes: [],
      calorieTarget: 650,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'home',
        street: '215 W 84th St',
        unit: 'Apt 407',
        zip: '10024',
        windowStart: '12:30',
        windowEnd: '14:30',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    name: 'Ingrid Larsen',
    email: 'ingrid.larsen@example.com',
    preferences: {
      diets: ['vegetarian'],
      allergens: ['eggs'],
      dislikes: [],
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'office',
        street: '200 Park Ave S',
        unit: 'Suite 1104',
        zip: '10003',
        windowStart: '11:00',
        windowEnd: '12:30',
      },
    ],
    weekdays: [1, 2, 3, 4],
  },
  {
    name: 'Jamal Carter',
    email: 'jamal.carter@example.com',
    preferences: {
      diets: [],
      allergens: [],
      dislikes: [],
      calorieTarget: 800,
      mealsPerDay: 1,
    },
    addresses: [
      {
        label: 'home',
        street: '140 Orchard St',
        unit: 'Apt 3F',
        zip: '10002',
        windowStart: '13:00',
        windowEnd: '14:30',
      },
    ],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
];

import { defineMigration } from './defineMigration';

export const usualCapsMigration = defineMigration([
  `ALTER TABLE menu_days ADD usual_portion_cap INT NULL
    COMMENT 'The cap before a shortage lowered portion_cap. Copies of the menu get this one.'`,
]);

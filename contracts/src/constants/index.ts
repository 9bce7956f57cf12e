// Plain values only: the app bundles this entry point, and must not bundle TypeBox.
export * from './diets';
export * from './adminActions';
export * from './dispatch';
export * from './enums';
export * from './errorCodes';
export * from './limits';
export * from './orderStates';
export * from './patterns';
export * from './reminders';
export * from './rules';
export * from './support';

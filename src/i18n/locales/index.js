// One export per language code. Each directory holds the same index.js and JSON file names.
export * as ar from './ar';
export * as de from './de';
export * as en from './en';
export * as es from './es';
export * as fr from './fr';
export * as it from './it';

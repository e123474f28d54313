// One export per language code. Each directory holds the same index.js and JSON file names.
export * as en from './en';

// Browsers implement Intl and crypto.getRandomValues natively.
export {};

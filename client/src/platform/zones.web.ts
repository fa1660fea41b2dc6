// Browsers resolve named zones themselves.
export {};

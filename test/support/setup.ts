import fc from 'fast-check';

fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 20270108),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
});

// Outside production builds, redux-persist logs each rejected migration, which tests provoke.
const logError = console.error;
console.error = (message, ...details) => {
  if (message !== 'redux-persist: migration error') {
    logError(message, ...details);
  }
};

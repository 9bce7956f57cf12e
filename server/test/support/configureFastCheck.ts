import fc from 'fast-check';

// A fixed seed makes every run check the same inputs.
fc.configureGlobal({ seed: 930, numRuns: 300 });

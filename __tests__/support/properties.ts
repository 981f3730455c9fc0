/** Options for `fc.assert`. The seed makes every run test the same cases. */
export const PROPERTY_OPTIONS = { seed: 856, numRuns: 100 };

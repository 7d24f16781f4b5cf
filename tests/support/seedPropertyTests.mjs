import { configureGlobal } from 'fast-check';

// A fixed seed makes every property test reproducible. PROPERTY_SEED explores other inputs.
configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });

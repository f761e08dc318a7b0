import fc from 'fast-check';

// Property tests are repeatable; PROPERTY_SEED explores other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 2027) });

export * from './breathingForm';
export * from './breathingPhase';
export * from './breathingPresets';
export * from './breathingSettings';

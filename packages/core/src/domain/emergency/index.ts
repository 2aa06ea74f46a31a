export * from './crisisDirectory';
export * from './phoneNumber';
export * from './trustedContact';

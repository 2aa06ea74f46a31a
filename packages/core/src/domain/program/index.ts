export * from './dailyTask';
export * from './professionalHelp';
export * from './recoveryProgram';
export * from './taskHistory';
export * from './taskSchedule';

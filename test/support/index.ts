export * from './audio';
export * from './needs';
export * from './temp';

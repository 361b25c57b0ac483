export const syncRoutes = [
  { name: 'Sync', getComponent: () => require('./SyncScreen').SyncScreen },
  { name: 'SyncJoin', getComponent: () => require('./JoinScreen').JoinScreen },
];

export * from './deviceReducer';
export * from './filtersReducer';
export * from './mapReducer';
export * from './moderationReducer';
export * from './notificationsReducer';
export * from './sessionReducer';
export * from './settingsReducer';

export * from './geoJson';
export * from './mapImages';
export {default as MapUnavailable} from './MapUnavailable';
export * from './sources';
export * from './useDumpSource';

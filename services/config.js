import Config from 'react-native-config';
import {parseBuildSettings} from './parseBuildSettings';

/** Returns the settings that the native build compiled in from .env. */
export const createConfig = () => parseBuildSettings(Config, {isRelease: !__DEV__});

import {Circle, G, Path} from 'react-native-svg';
import {Pin, useTheme} from '../../../components';
import {IllustrationFrame, Overlay} from './IllustrationFrame';
import TownMap from './TownMap';

const RING_RADII = [92, 62, 34];

const LocationIllustration = ({size}) => {
    const {colors} = useTheme();
    const scene = (
        <TownMap>
            <G transform="translate(134 166)">
                {RING_RADII.map(radius => (
                    <Circle key={radius} r={radius} fill={colors.userLocation} opacity={0.14} />
                ))}
                <Path
                    d="M0 0Q52 2 66-40"
                    fill="none"
                    stroke={colors.userLocation}
                    strokeWidth={5}
                    strokeLinecap="round"
                    strokeDasharray="0.1 10"
                />
                <Circle r={15} fill={colors.userLocation} stroke={colors.white} strokeWidth={5} />
            </G>
        </TownMap>
    );
    return (
        <IllustrationFrame size={size} icon="locate" scene={scene}>
            <Overlay x={170} y={54}>
                <Pin status="reported" width={56} />
            </Overlay>
            <Overlay x={60} y={72}>
                <Pin status="cleaned" width={38} />
            </Overlay>
        </IllustrationFrame>
    );
};

export default LocationIllustration;

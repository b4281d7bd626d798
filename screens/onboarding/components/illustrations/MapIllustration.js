import {Pin} from '../../../components';
import {IllustrationFrame, Overlay} from './IllustrationFrame';
import TownMap from './TownMap';

const PINS = [
    {x: 46, y: 62, width: 44, status: 'reported'},
    {x: 112, y: 66, width: 78, status: 'cleaned'},
    {x: 212, y: 118, width: 42, status: 'reported'},
    {x: 68, y: 142, width: 38, status: 'cleaned'},
    {x: 172, y: 180, width: 40, status: 'cleaned'}
];

const MapIllustration = ({size}) => (
    <IllustrationFrame size={size} icon="map" scene={<TownMap />}>
        {PINS.map(({x, y, width, status}) => (
            <Overlay key={x} x={x} y={y}>
                <Pin status={status} width={width} />
            </Overlay>
        ))}
    </IllustrationFrame>
);

export default MapIllustration;

import {G, Path, Rect} from 'react-native-svg';
import {useIllustrationColors} from '../../../components';
import {House, Tree} from './shapes';

const BLOCK_OFFSETS = [-40, 16, 72, 128, 184, 240, 296];
const STREETS = BLOCK_OFFSETS.map(offset => `M${offset}-40V340M-40 ${offset}H340`).join('');
const BUILDINGS = BLOCK_OFFSETS.flatMap(x =>
    BLOCK_OFFSETS.map(y => `M${x + 10} ${y + 10}h36v14h-20v22h-16ZM${x + 32} ${y + 30}h14v16h-14Z`)
).join('');

const TownMap = ({children}) => {
    const colors = useIllustrationColors();
    return (
        <>
            <Rect width={300} height={300} fill={colors.land} />
            <G transform="rotate(-16 150 150)">
                <Path d={BUILDINGS} fill={colors.building} />
                <Path d={STREETS} stroke={colors.street} strokeWidth={5} />
            </G>
            <Path d="M186 0C166 70 200 136 300 140V0Z" fill={colors.park} />
            <Path
                d="M-10 196C80 176 110 272 310 254"
                fill="none"
                stroke={colors.water}
                strokeWidth={30}
            />
            <Path
                d="M0 84C110 104 166 170 170 300M138 170Q210 146 300 166"
                fill="none"
                stroke={colors.mainRoad}
                strokeWidth={9}
            />
            <Tree x={208} y={62} scale={0.36} />
            <Tree x={250} y={92} scale={0.42} />
            <Tree x={274} y={124} scale={0.34} />
            <House x={34} y={160} />
            <House x={104} y={52} scale={0.9} />
            <House x={100} y={274} scale={0.9} />
            {children}
        </>
    );
};

export default TownMap;

import {Ellipse} from 'react-native-svg';
import {Pin, useIllustrationColors} from '../../../components';
import {IllustrationFrame, Overlay} from './IllustrationFrame';
import Meadow from './Meadow';
import {Bag, Tyre, WashingMachine} from './shapes';

const ReportIllustration = ({size}) => {
    const colors = useIllustrationColors();
    const scene = (
        <Meadow>
            <Ellipse cx={150} cy={232} rx={132} ry={30} fill={colors.soil} opacity={0.38} />
            <WashingMachine x={166} y={220} />
            <Bag x={94} y={224} color="blackPlastic" />
            <Tyre x={228} y={216} scale={0.9} />
            <Tyre x={232} y={202} scale={0.85} />
            <Bag x={146} y={246} scale={0.78} color="bluePlastic" />
            <Bag x={60} y={236} scale={0.6} color="greyPlastic" />
        </Meadow>
    );
    return (
        <IllustrationFrame size={size} icon="camera" scene={scene}>
            <Overlay x={114} y={28}>
                <Pin status="reported" width={72} />
            </Overlay>
        </IllustrationFrame>
    );
};

export default ReportIllustration;

import {BadgeArt, Rays, useIllustrationColors} from '../../../components';
import {IllustrationFrame, Overlay} from './IllustrationFrame';
import Meadow from './Meadow';
import {Flower} from './shapes';

const BADGES = [
    {x: 38, y: 128, size: 76, code: 'spotter'},
    {x: 186, y: 128, size: 76, code: 'globetrotter'},
    {x: 88, y: 62, size: 124, code: 'clean_sweep'}
];

const BadgesIllustration = ({size}) => {
    const colors = useIllustrationColors();
    const scene = (
        <Meadow>
            <Rays color={colors.sun} transform="translate(150 122) scale(1.6)" />
            <Flower x={66} y={250} />
            <Flower x={104} y={276} scale={1.2} />
            <Flower x={132} y={238} scale={0.9} />
            <Flower x={166} y={282} scale={1.3} />
            <Flower x={198} y={250} />
        </Meadow>
    );
    return (
        <IllustrationFrame size={size} icon="ribbon" scene={scene}>
            {BADGES.map(({x, y, ...badge}) => (
                <Overlay key={badge.code} x={x} y={y}>
                    <BadgeArt {...badge} />
                </Overlay>
            ))}
        </IllustrationFrame>
    );
};

export default BadgesIllustration;

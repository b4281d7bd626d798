/** SVG objects of the scenes. Each stands on (x, y) and takes an optional scale. */

import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {useIllustrationColors} from '../../../components';

const PETAL_ANGLES = [0, 60, 120];

const Shape = ({x, y, scale = 1, children}) => (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>
);

export const Tree = props => {
    const colors = useIllustrationColors();
    return (
        <Shape {...props}>
            <Rect x={-4} y={-34} width={8} height={40} rx={2} fill={colors.trunk} />
            <Circle cy={-58} r={32} fill={colors.foliage} />
            <Circle cx={-12} cy={-66} r={17} fill={colors.foliageHighlight} />
        </Shape>
    );
};

export const Cloud = props => {
    const colors = useIllustrationColors();
    return (
        <Shape {...props}>
            <Path
                d="M-22 0a9 9 0 0 1 1-18a15 15 0 0 1 28-4a11 11 0 0 1 14 8a7 7 0 0 1 1 14Z"
                fill={colors.cloud}
            />
        </Shape>
    );
};

export const Flower = props => {
    const colors = useIllustrationColors();
    return (
        <Shape {...props}>
            <Path
                d="M0 0V-18M0-2q2-6 7-7"
                fill="none"
                stroke={colors.stem}
                strokeWidth={2.5}
                strokeLinecap="round"
            />
            {PETAL_ANGLES.map(angle => (
                <Ellipse
                    key={angle}
                    cy={-20}
                    rx={9.5}
                    ry={3.6}
                    fill={colors.highlight}
                    transform={`rotate(${angle} 0 -20)`}
                />
            ))}
            <Circle cy={-20} r={3.6} fill={colors.pollen} />
        </Shape>
    );
};

export const House = props => {
    const colors = useIllustrationColors();
    return (
        <Shape {...props}>
            <Rect x={-13} y={-18} width={26} height={18} rx={1.5} fill={colors.wall} />
            <Path d="M-17-17L-9-29H9L17-17Z" fill={colors.roof} />
            <Path d="M-8 0v-11h6V0ZM3-11h6v6H3Z" fill={colors.glass} />
        </Shape>
    );
};

/** color is a key of the illustration colours. */
export const Bag = ({color, ...props}) => {
    const colors = useIllustrationColors();
    return (
        <Shape {...props}>
            <Path
                d="M-7-50l-8-14 12 4 5-7 4 8 10-2-9 12C28-42 38-22 36-8 35 2 22 4 0 4S-36 2-36-9C-37-24-26-43-7-50Z"
                fill={colors[color]}
            />
            <Path
                d="M-8-42C-18-34-24-24-24-13M6-42c5 8 7 14 7 22"
                fill="none"
                stroke={colors.highlight}
                strokeOpacity={0.22}
                strokeWidth={3}
                strokeLinecap="round"
            />
        </Shape>
    );
};

export const Tyre = props => {
    const colors = useIllustrationColors();
    return (
        <Shape {...props}>
            <Ellipse rx={36} ry={15} fill={colors.rubber} />
            <Ellipse cy={-9} rx={36} ry={15} fill={colors.greyPlastic} />
            <Ellipse cy={-9} rx={18} ry={6} fill={colors.rubber} />
        </Shape>
    );
};

export const WashingMachine = props => {
    const colors = useIllustrationColors();
    return (
        <Shape {...props}>
            <G transform="rotate(-8)">
                <Rect x={-39} y={-92} width={78} height={92} rx={6} fill={colors.appliance} />
                <Rect x={-39} y={-92} width={78} height={18} rx={6} fill={colors.appliancePanel} />
                <Circle cx={26} cy={-83} r={4} fill={colors.glass} />
                <Rect x={-31} y={-86} width={22} height={6} rx={3} fill={colors.applianceDoor} />
                <Circle cy={-38} r={24} fill={colors.applianceDoor} />
                <Circle cy={-38} r={17} fill={colors.glass} />
            </G>
        </Shape>
    );
};

import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {SizePictureColors as Colors} from '../../components';

const WIDTH = 96;
const HEIGHT = 46;

const Ground = ({radius}) => <Ellipse cx={48} cy={43} rx={radius} ry={3} fill={Colors.ground} />;

/** x and y locate the centre of the bag's base. */
const Bag = ({x, y, scale, color}) => (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
        <Path
            d="M-2-21-6-27-2-26 0-29 2-26 6-27 2-21C9-18 12-12 12-6 12-1 7 0 0 0S-12-1-12-6C-12-12-9-18-2-21Z"
            fill={color}
        />
        <Path
            d="M-4-16C-7-13-8-10-8-6"
            stroke={Colors.highlight}
            strokeWidth={1.8}
            strokeLinecap="round"
            fill="none"
        />
    </G>
);

const Wheel = ({x, radius}) => (
    <>
        <Circle cx={x} cy={44 - radius} r={radius} fill={Colors.tyre} />
        <Circle cx={x} cy={44 - radius} r={radius * 0.45} fill={Colors.metal} />
    </>
);

const PICTURES = {
    handful: (
        <>
            <Ground radius={18} />
            <Rect x={44} y={23} width={8} height={14} rx={1.5} fill={Colors.metal} />
            <Rect x={44} y={25} width={8} height={10} fill={Colors.red} />
            <Path d="M52 33 54 29 58 29 61 32 59 37H53Z" fill={Colors.yellow} />
            <Path
                d="M36 35Q40 32 45 34L51 35Q54 36 53 37L63 33Q67 33 65 36L56 42Q52 44 46 43L36 42Z"
                fill={Colors.skin}
            />
            <Rect x={31} y={33} width={6} height={11} rx={1.5} fill={Colors.blue} />
        </>
    ),
    bag: (
        <>
            <Ground radius={21} />
            <Bag x={48} y={44} scale={1.2} color={Colors.bag} />
            <Rect x={44} y={17.5} width={8} height={2.5} rx={1} fill={Colors.yellow} />
        </>
    ),
    wheelbarrow: (
        <>
            <Ground radius={32} />
            <Bag x={45} y={27} scale={0.75} color={Colors.bag} />
            <Bag x={59} y={27} scale={0.62} color={Colors.yellow} />
            <Path
                d="M40 33 37 43 50 34 65 38"
                stroke={Colors.metal}
                strokeWidth={2.5}
                strokeLinejoin="round"
                fill="none"
            />
            <Path d="M20 19 36 26" stroke={Colors.wood} strokeWidth={3} strokeLinecap="round" />
            <Path d="M32 22H74L63 35H39Z" fill={Colors.green} />
            <Wheel x={66} radius={6} />
        </>
    ),
    car: (
        <>
            <Ground radius={48} />
            <Path d="M6 7 10 5 20 23 15 24Z" fill={Colors.wood} />
            <Bag x={34} y={25} scale={0.86} color={Colors.bag} />
            <Bag x={20} y={27} scale={0.68} color={Colors.yellow} />
            <Bag x={46} y={27} scale={0.7} color={Colors.blue} />
            <Path
                d="M4 22H55V11Q55 8 58 8H70Q73 8 75 11L81 21 89 23Q92 24 92 28V37H4Z"
                fill={Colors.red}
            />
            <Path d="M60 12H70L76 21H60Z" fill={Colors.window} />
            <Rect x={87} y={26} width={5} height={3.5} rx={1} fill={Colors.yellow} />
            <Rect x={2} y={34} width={92} height={4} rx={2} fill={Colors.metal} />
            <Wheel x={22} radius={7.5} />
            <Wheel x={74} radius={7.5} />
        </>
    )
};

/** The pictures share one ground line, on which each is larger than the one before. */
const SizePicture = ({size}) => (
    <View aria-hidden>
        <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {PICTURES[size]}
        </Svg>
    </View>
);

// The form renders on every frame of a map drag.
export default memo(SizePicture);

import {useId} from 'react';
import {Defs, G, Path, RadialGradient, Stop} from 'react-native-svg';

const RAY_COUNT = 14;
const RAY_ANGLES = Array.from({length: RAY_COUNT}, (_, index) => (index * 360) / RAY_COUNT);

/** SVG rays that fade out 100 units from the origin. */
const Rays = ({color, transform}) => {
    const gradientId = useId();
    return (
        <G transform={transform}>
            <Defs>
                <RadialGradient
                    id={gradientId}
                    cx="0"
                    cy="0"
                    r="100"
                    gradientUnits="userSpaceOnUse">
                    <Stop offset="0.3" stopColor={color} stopOpacity={0.8} />
                    <Stop offset="1" stopColor={color} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            {RAY_ANGLES.map(angle => (
                <Path
                    key={angle}
                    d="M0 0L-12-100H12Z"
                    fill={`url(#${gradientId})`}
                    transform={`rotate(${angle})`}
                />
            ))}
        </G>
    );
};

export default Rays;

import {Path, Rect} from 'react-native-svg';
import {useIllustrationColors} from '../../../components';
import {Cloud, Tree} from './shapes';

const Meadow = ({children}) => {
    const colors = useIllustrationColors();
    return (
        <>
            <Rect width={300} height={300} fill={colors.sky} />
            <Cloud x={76} y={66} scale={0.9} />
            <Cloud x={222} y={62} scale={0.7} />
            <Path d="M0 130Q70 102 160 130T300 126V300H0Z" fill={colors.hill} />
            <Path d="M0 162Q150 142 300 164V300H0Z" fill={colors.grass} />
            <Tree x={6} y={162} scale={0.95} />
            <Tree x={52} y={155} scale={0.7} />
            <Tree x={250} y={157} scale={0.75} />
            <Tree x={294} y={166} scale={1.05} />
            {children}
        </>
    );
};

export default Meadow;

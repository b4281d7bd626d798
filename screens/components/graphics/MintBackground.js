import {useTheme} from '../theme';
import VerticalGradient from './VerticalGradient';

/** Fills its parent with the gradient of the launch, onboarding and sign-in screens. */
const MintBackground = () => {
    const {colors} = useTheme();

    return <VerticalGradient top={{color: colors.mintTop}} bottom={{color: colors.mintBottom}} />;
};

export default MintBackground;

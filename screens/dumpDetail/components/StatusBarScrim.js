import {useTheme, VerticalGradient} from '../../components';

const TOP_OPACITY = 0.45;

/** Darkens the top of its parent, so that the status bar's light icons show on a bright photo. */
const StatusBarScrim = () => {
    const {black} = useTheme().colors;

    return (
        <VerticalGradient
            top={{color: black, opacity: TOP_OPACITY}}
            bottom={{color: black, opacity: 0}}
        />
    );
};

export default StatusBarScrim;

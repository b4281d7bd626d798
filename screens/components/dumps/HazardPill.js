import {Pill} from '../feedback';
import {WASTE_TYPE_ICONS} from '../theme';

const HazardPill = ({label}) => (
    <Pill tone="warning" icon={WASTE_TYPE_ICONS.hazardous} label={label} />
);

export default HazardPill;

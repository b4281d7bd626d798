import {Icon} from '../graphics';
import {IconSize} from '../theme';
import ListRow from './ListRow';

const RadioRow = ({isSelected, ...props}) => (
    <ListRow
        role="radio"
        aria-checked={isSelected}
        trailing={
            <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={IconSize.lg}
                color={isSelected ? 'primary' : 'controlBorder'}
            />
        }
        {...props}
    />
);

export default RadioRow;

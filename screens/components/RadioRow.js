import Icon from './Icon';
import ListRow from './ListRow';
import {IconSize} from './theme';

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

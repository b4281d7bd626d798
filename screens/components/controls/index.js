export {default as Button} from './Button';
export {default as IconButton} from './IconButton';
export {default as ListRow} from './ListRow';
export {default as PickerButton} from './PickerButton';
export {default as RadioGroup} from './RadioGroup';
export {default as RadioRow} from './RadioRow';
export {default as SegmentedControl} from './SegmentedControl';
export {default as Touchable} from './Touchable';

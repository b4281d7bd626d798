export {default as Card} from './Card';
export {default as CardSegment} from './CardSegment';
export {default as FooterBar} from './FooterBar';
export {default as Screen} from './Screen';
export {default as ScreenHeader} from './ScreenHeader';
export {default as ScrollLayout} from './ScrollLayout';

export {default as DisplayNameField} from './DisplayNameField';
export {default as EmailField} from './EmailField';
export {default as Field} from './Field';
export {default as TextField} from './TextField';

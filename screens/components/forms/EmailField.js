import TextField from './TextField';

const EmailField = props => (
    <TextField
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
    />
);

export default EmailField;

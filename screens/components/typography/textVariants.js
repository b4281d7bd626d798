import {MaxFontScale} from '../theme';
import ThemedText from './ThemedText';

export const TitleText = props => (
    <ThemedText
        role="heading"
        size="title"
        weight="bold"
        maxFontSizeMultiplier={MaxFontScale.title}
        {...props}
    />
);

export const HeadingText = props => (
    <ThemedText role="heading" size="heading" weight="semiBold" {...props} />
);

export const BodyText = props => <ThemedText size="body" {...props} />;

export const CaptionText = props => <ThemedText size="caption" color="textSecondary" {...props} />;

export const LabelText = props => <ThemedText size="label" weight="semiBold" {...props} />;

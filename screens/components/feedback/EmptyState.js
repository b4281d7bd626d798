import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../controls';
import {IconCircle} from '../graphics';
import {Spacing} from '../theme';
import {BodyText, HeadingText} from '../typography';

/** Fills its parent. action holds the props of a Button. */
const EmptyState = ({icon, tone, title, message, action, children}) => (
    <ScrollView contentContainerStyle={styles.container}>
        <IconCircle icon={icon} tone={tone} size={112} style={styles.icon} />
        <HeadingText align="center">{title}</HeadingText>
        <BodyText color="textSecondary" align="center">
            {message}
        </BodyText>
        {action && <Button {...action} style={styles.action} />}
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: Spacing.sm,
        padding: Spacing.xl
    },
    icon: {marginBottom: Spacing.md},
    action: {marginTop: Spacing.md}
});

export default EmptyState;

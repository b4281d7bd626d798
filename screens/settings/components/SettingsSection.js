import {StyleSheet, View} from 'react-native';
import {Card, SectionTitle, Spacing} from '../../components';

const SettingsSection = ({title, children}) => (
    <View style={styles.section}>
        <SectionTitle>{title}</SectionTitle>
        <Card>{children}</Card>
    </View>
);

const styles = StyleSheet.create({
    section: {gap: Spacing.sm}
});

export default SettingsSection;

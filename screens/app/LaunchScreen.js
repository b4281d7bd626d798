import {StyleSheet, View} from 'react-native';
import {displayName} from '../../app.json';
import {MintBackground, Pin, Spacing, TitleText} from '../components';

const LaunchScreen = () => (
    <View style={styles.screen}>
        <MintBackground />
        <Pin status="cleaned" width={88} />
        <TitleText color="primary">{displayName}</TitleText>
    </View>
);

const styles = StyleSheet.create({
    screen: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: Spacing.lg}
});

export default LaunchScreen;

import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {DumpCard, Spacing} from '../../components';

const DumpRow = ({dump}) => {
    const navigation = useNavigation();
    return (
        <DumpCard
            dump={dump}
            distanceM={dump.distanceM}
            onPress={() => navigation.navigate('DumpDetail', {dumpId: dump.id})}
            style={styles.card}
        />
    );
};

const styles = StyleSheet.create({
    card: {marginHorizontal: Spacing.lg, marginBottom: Spacing.md}
});

export default memo(DumpRow);

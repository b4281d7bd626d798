import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {SlideInDown, SlideOutDown} from 'react-native-reanimated';
import {BodyText, Divider, IconButton, Radius, Spacing} from '../../components';
import {useFloatingStyle} from '../hooks/useFloatingStyle';
import PreviewRow from './PreviewRow';

const MAX_WINDOW_HEIGHT_SHARE = 0.4;

/** Shows the selected dump, or lists the dumps of one spot. */
const PreviewCard = ({dumpIds, fix, onClose, onLayout}) => {
    const {t} = useTranslation();
    const floatingStyle = useFloatingStyle();
    const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
    const isSingle = dumpIds.length === 1;
    const closeButton = (
        <IconButton
            icon="close"
            color="textSecondary"
            label={t('map.preview.close')}
            onPress={onClose}
            style={styles.closeButton}
        />
    );

    return (
        <Animated.View
            entering={SlideInDown}
            exiting={SlideOutDown}
            onLayout={onLayout}
            style={[floatingStyle, styles.card, isSingle && styles.singleCard, {maxHeight}]}>
            {!isSingle && (
                <View style={styles.header}>
                    <BodyText role="heading" weight="bold" style={styles.title}>
                        {t('map.preview.sameSpot', {count: dumpIds.length})}
                    </BodyText>
                    {closeButton}
                </View>
            )}
            <FlatList
                data={dumpIds}
                keyExtractor={dumpId => dumpId}
                renderItem={({item}) => <PreviewRow dumpId={item} fix={fix} />}
                ItemSeparatorComponent={Divider}
                // Each mounted row makes a request.
                initialNumToRender={3}
                windowSize={3}
            />
            {isSingle && closeButton}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    card: {alignSelf: 'stretch', borderRadius: Radius.card},
    singleCard: {flexDirection: 'row'},
    header: {flexDirection: 'row', alignItems: 'center'},
    title: {flex: 1, paddingHorizontal: Spacing.md, paddingVertical: Spacing.sm},
    // The target overlaps the padding of its neighbour, which leaves more width for text.
    closeButton: {marginLeft: -Spacing.md}
});

export default PreviewCard;

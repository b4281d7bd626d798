import {useImperativeHandle, useState} from 'react';
import {View} from 'react-native';

/** @returns {import('../../services/mapTypes').MapHandle} */
const createHandle = () => ({
    moveCamera: jest.fn(),
    getClusterExpansionZoom: jest.fn(async () => 16),
    getClusterLeaves: jest.fn(async () => [])
});

/**
 * Tests read its props and fire drag, viewportChange and press through screen.getByTestId('map').
 * props.handle holds the mock functions of its ref.
 */
const FakeMapView = ({ref, label, ...props}) => {
    const [handle] = useState(createHandle);
    useImperativeHandle(ref, () => handle, [handle]);
    return <View testID="map" aria-label={label} handle={handle} {...props} />;
};

export default FakeMapView;

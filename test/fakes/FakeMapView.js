import {View} from 'react-native';

/** Tests read its props and fire its events through screen.getByTestId('map'). */
const FakeMapView = ({label, ...props}) => <View testID="map" aria-label={label} {...props} />;

export default FakeMapView;

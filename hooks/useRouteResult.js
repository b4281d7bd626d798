import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Calls onResult once for each value that another screen returns in the route's paramName. */
export const useRouteResult = (paramName, onResult) => {
    const navigation = useNavigation();
    const result = useRoute().params?.[paramName];
    const handleResult = useEffectEvent(onResult);

    useEffect(() => {
        if (result) {
            navigation.setParams({[paramName]: undefined});
            handleResult(result);
        }
    }, [navigation, paramName, result]);
};

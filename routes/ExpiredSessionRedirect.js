import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectExpiredUser} from '../reducers';
import {useModalNavigation} from '../screens/components';

/** Opens Sign-in when the server refuses the token. */
const ExpiredSessionRedirect = () => {
    const expiredUser = useSelector(selectExpiredUser);
    const openModal = useModalNavigation();

    useEffect(() => {
        if (expiredUser) {
            openModal('SignIn');
        }
    }, [expiredUser, openModal]);

    return null;
};

export default ExpiredSessionRedirect;

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDumpQuery} from '../../api/dumps';
import {DumpCardPlaceholder, ErrorState, Screen, ScrollLayout, Skeleton} from '../components';
import ActionForm from './components/ActionForm';
import DumpSummary from './components/DumpSummary';
import FormHeader from './components/FormHeader';
import {useActionForm} from './hooks/useActionForm';

const DumpUpdateScreen = ({navigation, route}) => {
    const {kind, dumpId} = route.params;
    const {t} = useTranslation();
    const query = useDumpQuery(dumpId);
    const [dump, setDump] = useState(query.data);
    const form = useActionForm({kind, dump, onSaved: () => navigation.goBack()});

    // An expired session erases cached dumps, and the form must outlive that.
    if (query.data && query.data !== dump) {
        setDump(query.data);
    }

    if (dump) {
        return <ActionForm form={form} summary={<DumpSummary kind={kind} dump={dump} />} />;
    }
    return (
        <Screen header={<FormHeader kind={kind} />}>
            {query.isError ? (
                <ErrorState title={t('report.dumpUnavailable')} query={query} />
            ) : (
                <ScrollLayout>
                    <Skeleton>
                        <DumpCardPlaceholder />
                    </Skeleton>
                </ScrollLayout>
            )}
        </Screen>
    );
};

export default DumpUpdateScreen;

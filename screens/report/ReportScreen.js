import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components';
import ActionForm from './components/ActionForm';
import DumpSummary from './components/DumpSummary';
import DuplicateSheet from './components/DuplicateSheet';
import LocationField from './components/LocationField';
import SizeField from './components/SizeField';
import WasteTypeField from './components/WasteTypeField';
import {useActionForm} from './hooks/useActionForm';

/** Choosing a duplicate turns this form into that dump's update form, so no input is lost. */
const ReportScreen = ({navigation}) => {
    const {t} = useTranslation();
    const [duplicate, setDuplicate] = useState(null);
    const form = useActionForm({
        kind: duplicate ? 'update' : 'create',
        dump: duplicate,
        onSaved: reportedPosition =>
            navigation.popTo('Tabs', {screen: 'Map', params: {reportedPosition}})
    });
    const pinField = form.getFieldProps('pin');
    const dismissedIdsField = form.getFieldProps('dismissedDumpIds');

    const handleDismiss = dumpIds =>
        dismissedIdsField.onChange([...dismissedIdsField.value, ...dumpIds]);

    const handleUndo = () => {
        handleDismiss([duplicate.id]);
        setDuplicate(null);
    };

    if (duplicate) {
        const summary = (
            <DumpSummary kind="update" dump={duplicate}>
                <Button variant="text" label={t('report.duplicate.undo')} onPress={handleUndo} />
            </DumpSummary>
        );
        return <ActionForm form={form} summary={summary} />;
    }
    return (
        <ActionForm form={form}>
            <LocationField {...pinField} photos={form.photoList.photos} />
            <SizeField {...form.getFieldProps('size')} />
            <WasteTypeField {...form.getFieldProps('types')} />
            <DuplicateSheet
                pin={pinField.value}
                dismissedIds={dismissedIdsField.value}
                onSelect={setDuplicate}
                onDismiss={handleDismiss}
            />
        </ActionForm>
    );
};

export default ReportScreen;

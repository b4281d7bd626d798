import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSummaryQuery} from '../../api/search';
import {useDumpFilter} from '../../hooks';
import {AreaField, Field, Screen, ScreenHeader, ScrollLayout, StatusFilter} from '../components';
import AreaMap from './components/AreaMap';
import DateRangeField from './components/DateRangeField';
import ExportFooter from './components/ExportFooter';
import SummaryCard from './components/SummaryCard';
import WasteField from './components/WasteField';

const ExportScreen = ({navigation}) => {
    const {t} = useTranslation();
    const [dateRange, setDateRange] = useState(null);
    const filter = {...useDumpFilter(), dateRange};
    const summaryQuery = useSummaryQuery({filter});

    return (
        <Screen header={<ScreenHeader title={t('export.title')} onBack={navigation.goBack} />}>
            <ScrollLayout footer={<ExportFooter filter={filter} summary={summaryQuery.data} />}>
                <AreaField onPickCountry={() => navigation.navigate('CountryPicker')}>
                    {filter.bounds && <AreaMap filter={filter} />}
                </AreaField>
                <Field label={t('dump.statusLabel')}>
                    <StatusFilter />
                </Field>
                <DateRangeField dateRange={dateRange} onChange={setDateRange} />
                <WasteField types={filter.types} sizes={filter.sizes} />
                <SummaryCard query={summaryQuery} />
            </ScrollLayout>
        </Screen>
    );
};

export default ExportScreen;

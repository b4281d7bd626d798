import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../../hooks';
import {
    clearHiddenContent,
    selectHiddenContent,
    selectSettings,
    showToast,
    updateSettings
} from '../../../reducers';
import {getSystemUnits} from '../../../utils/getSystemUnits';
import {LANGUAGE_NAMES, matchLanguage} from '../../../utils/languages';
import {Divider, ListRow} from '../../components';
import ChoiceRow from './ChoiceRow';
import SettingsSection from './SettingsSection';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({value, label}));
const UNIT_SYSTEMS = ['metric', 'imperial'];

const PreferencesSection = () => {
    const {t} = useTranslation();
    const {device} = useServices();
    const dispatch = useDispatch();
    const settings = useSelector(selectSettings);
    const {hiddenEventIds, hiddenAuthorKeys} = useSelector(selectHiddenContent);
    const hasHiddenContent = hiddenEventIds.length > 0 || hiddenAuthorKeys.length > 0;

    const handleShowHidden = () => {
        dispatch(clearHiddenContent());
        dispatch(showToast({title: t('settings.hiddenEntries.shown')}));
    };

    return (
        <SettingsSection title={t('settings.sections.preferences')}>
            <ChoiceRow
                icon="language-outline"
                label={t('settings.language')}
                options={LANGUAGE_OPTIONS}
                value={settings.language}
                systemValue={matchLanguage(device.getLanguageTags())}
                onChange={language => dispatch(updateSettings({language}))}
            />
            <Divider />
            <ChoiceRow
                icon="resize-outline"
                label={t('settings.units.title')}
                options={UNIT_SYSTEMS.map(value => ({
                    value,
                    label: t(`settings.units.${value}.name`),
                    description: t(`settings.units.${value}.description`)
                }))}
                value={settings.units}
                systemValue={getSystemUnits(device)}
                onChange={units => dispatch(updateSettings({units}))}
            />
            {hasHiddenContent && (
                <>
                    <Divider />
                    <ListRow
                        icon="eye-outline"
                        label={t('settings.hiddenEntries.show')}
                        description={t('settings.hiddenEntries.description')}
                        trailing={false}
                        onPress={handleShowHidden}
                    />
                </>
            )}
        </SettingsSection>
    );
};

export default PreferencesSection;

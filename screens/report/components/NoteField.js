import {useTranslation} from 'react-i18next';
import {countCodePoints} from '../../../utils/textLength';
import {CaptionText, TextField} from '../../components';
import {MAX_NOTE_LENGTH} from '../actionSchemas';

/** Sets no maxLength, which counts UTF-16 code units and would cut pasted text silently. */
const NoteField = ({ref, kind, value, error, onChange, onLayout}) => {
    const {t} = useTranslation();
    const length = countCodePoints(value.trim());
    return (
        <TextField
            ref={ref}
            multiline
            label={t('report.note.label')}
            accessory={
                <CaptionText color={length > MAX_NOTE_LENGTH ? 'danger' : 'textSecondary'}>
                    {t('report.note.count', {current: length, max: MAX_NOTE_LENGTH})}
                </CaptionText>
            }
            placeholder={t(`report.note.placeholder.${kind}`)}
            value={value}
            error={error}
            onChangeText={onChange}
            onLayout={onLayout}
        />
    );
};

export default NoteField;

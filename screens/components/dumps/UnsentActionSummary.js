import {useServices} from '../../../hooks';
import {getEventKind} from '../../../utils/getEventKind';
import ActionSummary from './ActionSummary';

/** An ActionSummary for a queued action whose photos are still on this phone. */
const UnsentActionSummary = ({action, ...summaryProps}) => {
    const {files} = useServices();
    const [photo] = action.photos;
    return (
        <ActionSummary
            eventKind={getEventKind(action)}
            localUri={photo && files.getPhotoUri(photo.fileName)}
            {...summaryProps}
        />
    );
};

export default UnsentActionSummary;

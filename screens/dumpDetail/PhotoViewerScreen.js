import {Screen} from '../components';

const PhotoViewerScreen = () => <Screen />;

export default PhotoViewerScreen;

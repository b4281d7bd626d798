import {act, fireEventAsync, screen, within} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {buildPhoto} from '../standInServer/createDatabase';
import {advanceTime, createTestApp, getRouteName, pressControl} from '../support/createTestApp';

const ANIMATION_MS = 500;
// The test window is 390 x 844, so a 4:3 photo is 390 x 292.5.
const CENTER = {x: 195, y: 422};

const openDumpWithThreePhotos = async () => {
    const app = createTestApp();
    const dump = app.server.addDump();
    app.server.addEvent(dump, {photos: [buildPhoto(), buildPhoto()]});
    await app.launch('DumpDetail', {dumpId: dump.id});
};

const openViewer = async () => {
    await openDumpWithThreePhotos();
    await pressControl('Open photo 1 of 3');
};

const performGesture = async (testId, startEvent, updateEvent) => {
    const gesture = createGestureController(testId);
    await act(async () => {
        gesture.begin(startEvent);
        gesture.activate(startEvent);
        gesture.update(updateEvent);
        gesture.end(updateEvent);
    });
    await advanceTime(ANIMATION_MS);
};

const doubleTapPhoto = () => performGesture('photo-double-tap', CENTER, CENTER);
const pinchPhoto = (scale, {x, y} = CENTER) =>
    performGesture('photo-pinch', {scale: 1}, {scale, focalX: x, focalY: y});
const dragPhoto = translationX =>
    performGesture('photo-pan', {translationX: 0}, {translationX, velocityX: 0});

const getPage = index => screen.getByTestId(`photo-page-${index}`);
const getTransform = (index = 0) =>
    Object.assign({}, ...getAnimatedStyle(getPage(index)).transform);
const getFullPhoto = () =>
    within(getPage(0)).getByTestId('full-photo', {includeHiddenElements: true});

describe('paging', () => {
    it('counts the page that the carousel has scrolled to', async () => {
        await openDumpWithThreePhotos();

        await fireEventAsync.scroll(screen.getByTestId('photo-carousel'), {
            nativeEvent: {
                contentOffset: {x: 390, y: 0},
                contentSize: {width: 1170, height: 293},
                layoutMeasurement: {width: 390, height: 293}
            }
        });

        expect(screen.getByText('2 / 3')).toBeOnTheScreen();
    });

    it('opens at the photo of a history entry', async () => {
        await openDumpWithThreePhotos();

        await pressControl(/^Open 1 photo: Reported/);

        expect(screen.getByRole('heading')).toHaveTextContent('Photo 3 of 3');
    });

    it('turns the page with a button', async () => {
        await openViewer();

        await pressControl('Next photo');

        expect(screen.getByRole('heading')).toHaveTextContent('Photo 2 of 3');
    });

    it.each([
        ['turns the page on a long swipe', -300, 'Photo 2 of 3'],
        ['stays on the page after a short drag', -40, 'Photo 1 of 3'],
        ['does not swipe to before the first photo', 300, 'Photo 1 of 3']
    ])('%s', async (title, translationX, expectedTitle) => {
        await openViewer();

        await dragPhoto(translationX);

        expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
    });

    it('returns to the dump on Close', async () => {
        await openViewer();

        await pressControl('Close');

        expect(getRouteName()).toBe('DumpDetail');
    });
});

describe('zoom', () => {
    it('keeps the point between the fingers in place during a pinch', async () => {
        await openViewer();

        await pinchPhoto(2, {...CENTER, x: CENTER.x + 100});

        expect(getTransform()).toMatchObject({scale: 2, translateX: -100});
    });

    it.each([
        [0.2, 1],
        [20, 5]
    ])('limits a pinch of %d to a scale of %d', async (pinchScale, expectedScale) => {
        await openViewer();

        await pinchPhoto(pinchScale);

        expect(getTransform().scale).toBe(expectedScale);
    });

    it('zooms in on a double tap', async () => {
        await openViewer();

        await doubleTapPhoto();

        expect(getTransform().scale).toBe(2.5);
    });

    it('zooms out on a double tap when zoomed', async () => {
        await openViewer();
        await pinchPhoto(4);

        await doubleTapPhoto();

        expect(getTransform().scale).toBe(1);
    });

    it('pans a zoomed photo no further than its edge', async () => {
        await openViewer();
        await pinchPhoto(2);

        await dragPhoto(-1_000);

        expect(getTransform().translateX).toBe(-195);
    });

    it('zooms with a button', async () => {
        await openViewer();

        await pressControl('Zoom in');
        await advanceTime(ANIMATION_MS);

        expect(getTransform().scale).toBe(2);
    });

    it('shows the next photo unzoomed', async () => {
        await openViewer();
        await pinchPhoto(3);

        await pressControl('Next photo');
        await advanceTime(ANIMATION_MS);

        expect(getTransform(1).scale).toBe(1);
    });
});

describe('a photo that fails to load', () => {
    it('is requested again on Retry', async () => {
        await openViewer();
        const failedPhoto = getFullPhoto();
        await fireEventAsync(failedPhoto, 'error');

        await pressControl('Retry');

        expect(failedPhoto).not.toBeOnTheScreen();
        expect(getFullPhoto()).toBeOnTheScreen();
    });

    it('loses its notice once it has loaded', async () => {
        await openViewer();
        await fireEventAsync(getFullPhoto(), 'error');

        await fireEventAsync(getFullPhoto(), 'load');

        expect(screen.queryByRole('alert')).toBeNull();
    });
});

import {clear as clearPhotoDatabase} from 'idb-keyval';
import {useRef} from 'react';
import {createRoot} from 'react-dom/client';
import testLogins from '../testLogins.json';
import {NumberControl, SelectControl, SimulatorContext, SwitchControl} from './controls';

const PERMISSION_STATUSES = ['granted', 'undetermined', 'denied'];
const PERMISSIONS = {
    locationPermission: 'Location',
    cameraPermission: 'Camera',
    photoLibraryPermission: 'Photo library'
};
const PUSH_MESSAGE = {title: 'Good news', body: 'A dump that you reported has been cleaned.'};

const reinstallApp = async () => {
    await clearPhotoDatabase();
    localStorage.clear();
    window.location.assign('/');
};

const Workbench = () => {
    const frameRef = useRef(null);
    const emitPushMessage = () =>
        frameRef.current.contentWindow.preview.services.push.emitMessage(PUSH_MESSAGE);

    return (
        <main className="workbench">
            <iframe ref={frameRef} title="Greenpin" src={`${window.location.pathname}?framed`} />
            <aside>
                <h1>Greenpin preview</h1>
                <fieldset>
                    <legend>Network</legend>
                    <SwitchControl name="isAirplaneMode" label="Airplane mode" />
                    <SwitchControl name="hasServerErrors" label="Server errors" />
                </fieldset>
                <fieldset>
                    <legend>GPS</legend>
                    <SelectControl
                        name="gps"
                        label="Signal"
                        options={['fix', 'searching', 'failed']}
                    />
                    <NumberControl name="lat" label="Latitude" min={-90} max={90} />
                    <NumberControl name="lng" label="Longitude" min={-180} max={180} />
                    <NumberControl name="accuracyM" label="Accuracy (m)" min={0} />
                </fieldset>
                <fieldset>
                    <legend>Permissions</legend>
                    {Object.entries(PERMISSIONS).map(([name, label]) => (
                        <SelectControl
                            key={name}
                            name={name}
                            label={label}
                            options={PERMISSION_STATUSES}
                        />
                    ))}
                </fieldset>
                <fieldset>
                    <legend>Phone</legend>
                    <SwitchControl name="isForeground" label="App in the foreground" />
                    <SwitchControl name="hasCamera" label="Has a camera" />
                    <SwitchControl name="hasMap" label="Has a Mapbox token" />
                    <SwitchControl name="isStorageFull" label="Storage full" />
                    <SelectControl
                        name="facebookResult"
                        label="Facebook"
                        options={['success', 'cancel', 'error']}
                    />
                    <p>
                        <button onClick={emitPushMessage}>Send a push message</button>
                        <button onClick={reinstallApp}>Reinstall</button>
                    </p>
                </fieldset>
                <fieldset>
                    <legend>Test logins</legend>
                    {testLogins.map(({email, password}) => (
                        <p key={email}>
                            <code>{email}</code>
                            <code>{password}</code>
                        </p>
                    ))}
                </fieldset>
            </aside>
        </main>
    );
};

/** Renders the app in a phone-sized frame, beside the simulator's controls. */
export const renderWorkbench = (simulator, rootElement) =>
    createRoot(rootElement).render(
        <SimulatorContext value={simulator}>
            <Workbench />
        </SimulatorContext>
    );

import {randomUUID} from 'node:crypto';

/** Returns the entries of the settings store for an installation that is past onboarding. */
export const buildStoredSettings = settings => ({
    installId: randomUUID(),
    'persist:root': JSON.stringify({
        settings: JSON.stringify({
            language: null,
            units: null,
            hasCompletedOnboarding: true,
            ...settings
        }),
        _persist: JSON.stringify({version: 1, rehydrated: true})
    })
});

/**
 * The contract between the app and the device. index.js passes App the native adapters;
 * the preview and the tests pass fakes with the same shapes.
 *
 * @typedef {object} Services
 * @property {{apiUrl: string}} config apiUrl has no trailing slash.
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {?import('react').ComponentType<import('./mapTypes').MapViewProps>} MapView
 *     Null without a Mapbox token.
 * @property {import('react').ComponentType} SafeAreaProvider
 * @property {Connectivity} connectivity
 * @property {import('./datePicker').DatePickerService} datePicker
 * @property {Device} device
 * @property {?Facebook} facebook Null without Facebook ids.
 * @property {Files} files
 * @property {Gallery} gallery
 * @property {ImageResizer} imageResizer
 * @property {Keychain} keychain
 * @property {Lifecycle} lifecycle
 * @property {LocationService} location
 * @property {Permissions} permissions
 * @property {PushService} push
 * @property {{findPlaceName: (position: Position) => Promise<?string>}} reverseGeocoder
 * @property {Share} share
 * @property {{queue: KeyValueStore, settings: KeyValueStore, cache: KeyValueStore}} storage
 * @property {Transport} transport
 */

/**
 * @typedef {{lat: number, lng: number}} Position
 * @typedef {Position & {accuracyM: number}} Fix
 * @typedef {() => void} Unsubscribe
 */

/**
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{capturePhoto: () => Promise<{uri: string}>}>} ref
 * @property {boolean} isActive
 * @property {() => void} onReady capturePhoto may be called from now on.
 * @property {() => void} onUnavailable The device has no camera, or the camera failed.
 * @property {object} [style]
 */

/**
 * @typedef {object} Connectivity
 * @property {() => Promise<boolean>} checkOnline
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} Device
 * @property {string} appVersion
 * @property {() => string[]} getLanguageTags BCP 47 tags, most preferred first.
 * @property {() => boolean} usesMetricSystem
 */

/**
 * @typedef {object} Facebook
 * @property {() => Promise<?({accessToken: string} | {idToken: string, nonce: string})>}
 *     requestCredentials Resolves with null when the user cancels.
 */

/**
 * Queued photos are addressed by file name, because the path of app storage can change.
 *
 * @typedef {object} Files
 * @property {(sourceUri: string, fileName: string) => Promise<void>} storePhoto Copies the file.
 * @property {(fileName: string) => string} getPhotoUri
 * @property {() => Promise<string[]>} listPhotos
 * @property {(fileName: string) => Promise<void>} deletePhoto Accepts a missing file.
 * @property {(fileName: string) => Promise<?object>} createUploadPart A FormData value, or null
 *     if the file is missing.
 * @property {(fileName: string, bytes: ArrayBuffer) => Promise<string>} writeTemporaryFile
 *     Resolves with a URI that share.shareFile accepts.
 * @property {(uri: string) => Promise<void>} deleteTemporaryFile Accepts a missing file.
 */

/**
 * @typedef {object} Gallery
 * @property {(options: {limit: number}) => Promise<{uri: string}[]>} pickPhotos Resolves with []
 *     when the user cancels. Rejects with PermissionDeniedError when access is refused.
 */

/**
 * @typedef {object} ImageResizer
 * @property {(options: {uri: string, maxSidePx: number, quality: number}) =>
 *     Promise<{uri: string, byteCount: number}>} resizeImage Writes a temporary JPEG that is
 *     never larger than the source. quality is 0-1.
 */

/**
 * @typedef {object} Keychain
 * @property {() => Promise<?string>} readSecret
 * @property {(secret: string) => Promise<void>} writeSecret
 * @property {() => Promise<void>} clearSecret
 */

/**
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<?string>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @typedef {object} Lifecycle
 * @property {() => boolean} isForeground
 * @property {(listener: (isForeground: boolean) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} LocationService
 * @property {(listeners: {onFix: (fix: Fix) => void, onError: (error: Error) => void}) =>
 *     Unsubscribe} watchPosition Reports only fresh fixes. A fix can still follow an error.
 */

/**
 * @typedef {'camera' | 'location' | 'photoLibrary'} PermissionName
 * @typedef {'granted' | 'undetermined' | 'denied'} PermissionStatus
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} checkPermission Android
 *     answers 'undetermined' for a denied permission too.
 * @property {(name: PermissionName) => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {{title: string, body?: string, dumpId?: string}} PushMessage
 *
 * @typedef {object} PushService
 * @property {() => Promise<void>} register
 * @property {(listener: (message: PushMessage) => void) => Unsubscribe} onMessage
 */

/**
 * Both methods resolve when the user cancels.
 *
 * @typedef {object} Share
 * @property {(message: string) => Promise<void>} shareText
 * @property {(file: {uri: string, fileName: string, mimeType: string}) => Promise<void>} shareFile
 */

/**
 * @typedef {object} Transport
 * @property {import('axios').AxiosAdapter} httpAdapter
 * @property {(url: string) => WebSocket} openWebSocket
 */

export {};

/**
 * The contract of the MapView service.
 *
 * @typedef {import('./types').Position} Position
 * @typedef {{west: number, south: number, east: number, north: number}} Bounds
 *     west > east crosses the antimeridian.
 * @typedef {{center: Position, zoom: number, bounds: Bounds}} Viewport
 * @typedef {{center: Position, zoom?: number} | {bounds: Bounds, padding: number}} CameraTarget
 */

/**
 * @typedef {object} MapSource
 * @property {string} id
 * @property {object} data A GeoJSON FeatureCollection.
 * @property {{radius: number, maxZoom: number, properties: object}} [cluster]
 * @property {object[]} layers Mapbox Style Specification layers, without `source`, of type circle,
 *     fill, line or symbol.
 */

/**
 * @typedef {object} MapHandle
 * @property {(target: CameraTarget) => void} moveCamera
 * @property {(sourceId: string, cluster: object) => Promise<number>} getClusterExpansionZoom
 * @property {(sourceId: string, cluster: object) => Promise<object[]>} getClusterLeaves
 */

/**
 * @typedef {object} MapViewProps
 * @property {import('react').Ref<MapHandle>} [ref]
 * @property {string} label The accessible name.
 * @property {'light' | 'dark'} colorScheme
 * @property {CameraTarget} initialCamera
 * @property {MapSource[]} [sources]
 * @property {Object<string, number>} [images] Bundled images by the name that layers use.
 * @property {boolean} [isInteractive] Defaults to true.
 * @property {number} [attributionInset] Distance of the logo and attribution from the bottom.
 * @property {(center: Position) => void} [onDrag] Fires repeatedly while the user moves the
 *     map, and never for moveCamera.
 * @property {(viewport: Viewport) => void} [onViewportChange] Fires when the camera has settled.
 * @property {(feature: ?object) => void} [onPress] Receives the topmost feature, or null.
 * @property {object} [style]
 */

export {};

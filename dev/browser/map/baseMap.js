import {buildFeatureCollection} from '../../../screens/components/map';
import {buildCountries} from './buildCountries';
import {buildDemoTown} from './buildDemoTown';

/** Colours by feature kind. */
export const BASE_MAP_PALETTES = {
    light: {
        land: '#f1f0ea',
        border: '#c9c6ba',
        river: '#b9dcf2',
        park: '#d2eacd',
        path: '#e9f5e5',
        building: '#e3e1d8',
        street: '#ffffff',
        wideStreet: '#ffffff',
        mainRoad: '#fdeab4'
    },
    dark: {
        land: '#1b2027',
        border: '#3d4654',
        river: '#182f42',
        park: '#1d3226',
        path: '#294233',
        building: '#252b34',
        street: '#303844',
        wideStreet: '#38414f',
        mainRoad: '#55503a'
    }
};

const COUNTRIES = buildFeatureCollection(buildCountries());
const DEMO_TOWN = buildFeatureCollection(buildDemoTown());

/** @returns {import('../../../services/mapTypes').MapSource[]} */
export const buildBaseSources = colorScheme => {
    const palette = BASE_MAP_PALETTES[colorScheme];
    const selectKind = (kind, minzoom) => ({
        id: kind,
        filter: ['==', ['get', 'kind'], kind],
        minzoom
    });
    const buildFillLayer = (kind, minzoom) => ({
        ...selectKind(kind, minzoom),
        type: 'fill',
        paint: {'fill-color': palette[kind]}
    });
    // width is in points at zoom 15.
    const buildLineLayer = (kind, minzoom, width) => ({
        ...selectKind(kind, minzoom),
        type: 'line',
        layout: {'line-cap': 'square'},
        paint: {
            'line-color': palette[kind],
            'line-width': [
                ...['interpolate', ['exponential', 1.6], ['zoom']],
                ...[11, width / 8, 15, width, 19, width * 10]
            ]
        }
    });

    return [
        {
            id: 'countries',
            data: COUNTRIES,
            layers: [
                buildFillLayer('land', 0),
                {id: 'border', type: 'line', maxzoom: 9, paint: {'line-color': palette.border}}
            ]
        },
        {
            id: 'demo-town',
            data: DEMO_TOWN,
            layers: [
                buildFillLayer('building', 13),
                buildLineLayer('street', 11, 4.5),
                buildLineLayer('wideStreet', 10, 8),
                buildFillLayer('park', 9),
                buildLineLayer('path', 13, 2.5),
                buildFillLayer('river', 9),
                buildLineLayer('mainRoad', 9, 12)
            ]
        }
    ];
};

import {useTheme} from './useTheme';

const dayColors = {
    sky: '#cfe8f5',
    cloud: '#ffffff',
    sun: '#ffe28a',
    hill: '#a8d3a4',
    grass: '#7fba76',
    trunk: '#7a5c43',
    foliage: '#4f9a62',
    foliageHighlight: '#66ae74',
    stem: '#3f8650',
    pollen: '#f2c230',
    soil: '#6b5a40',
    highlight: '#ffffff',
    appliance: '#f4f6f8',
    appliancePanel: '#d9dee5',
    applianceDoor: '#b9c2cd',
    glass: '#5d7186',
    blackPlastic: '#2c323b',
    greyPlastic: '#414955',
    bluePlastic: '#3b74b8',
    rubber: '#1d2026',
    land: '#f1efe8',
    building: '#e2dfd4',
    street: '#ffffff',
    mainRoad: '#fbe6a4',
    park: '#c8e6c2',
    water: '#aed7f2',
    wall: '#fffaf0',
    roof: '#dd8a63'
};

const duskColors = {
    ...dayColors,
    sky: '#2d4a6b',
    cloud: '#58759a',
    hill: '#4d8069',
    grass: '#5f9c66',
    foliage: '#32764c',
    foliageHighlight: '#478c5c',
    land: '#252c35',
    building: '#303945',
    street: '#414c5b',
    mainRoad: '#7d7249',
    park: '#294a36',
    water: '#20496a',
    wall: '#cfd3da',
    roof: '#b06a4a'
};

export const useIllustrationColors = () =>
    useTheme().colorScheme === 'dark' ? duskColors : dayColors;

import en from '../../assets/langs/en/translation.json';
import {parseCoordinates} from '../../utils/parseCoordinates';

const buildExpectedResult = (lat, lng) => ({
    position: {lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4)}
});

it.each([
    '48.1421, 17.1004',
    '48.1421,17.1004',
    '48,1421 17,1004',
    '48,1421, 17,1004',
    '48,1421,17,1004',
    '48,1421; 17,1004',
    ' (48.1421,\u00a017.1004)\n',
    '\u200e48.1421°, +17.1004°',
    '48.1421N 17.1004E',
    '48.1421° n, 17.1004° e',
    'N48.1421 E17.1004',
    '17.1004E 48.1421N',
    'Lat: 48.1421 Long: 17.1004',
    'lng=17.1004, lat=48.1421',
    '48°08\'31.6"N 17°06\'01.4"E',
    '48° 8′ 31,6″ N, 17° 6′ 1,4″ E',
    '48º8’31.6” 17º6’1.4”',
    '48 08 31.6 N 17 06 01.4 E',
    'N 48° 08.526 E 017° 06.024',
    'geo:48.1421,17.1004,140;u=35',
    'geo:0,0?q=48.1421,17.1004(Dump)',
    'https://www.google.com/maps/@48.1421,17.1004,17z',
    'https://www.google.com/maps/search/?api=1&query=48.1421%2C17.1004',
    'https://www.google.com/maps/place/Hrad/@48.2,17.2,17z/data=!8m2!3d48.1421!4d17.1004',
    'Look: maps.google.com/?q=48.1421,+17.1004',
    'https://maps.apple.com/?ll=48.1421,17.1004&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=48.1421&mlon=17.1004#map=12/48.2/17.2',
    'https://www.openstreetmap.org/#map=18/48.1421/17.1004',
    'https://mapy.com/sk/zakladni?x=17.1004&y=48.1421&z=17',
    'https://yandex.ru/maps/?ll=17.1004%2C48.1421&z=17',
    'https://www.bing.com/maps?cp=48.1421%7E17.1004&lvl=17'
])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual(buildExpectedResult(48.1421, 17.1004));
});

it.each([
    '-0.5, -78.25',
    '\u22120.5 \u221278.25',
    '\u20130,5 \u201378,25',
    '0.5S 78.25W',
    "-0°30' -78°15'",
    'geo:-0.5,-78.25'
])('reads %j as south and west', text => {
    expect(parseCoordinates(text)).toEqual(buildExpectedResult(-0.5, -78.25));
});

it('accepts a position on the equator', () => {
    expect(parseCoordinates('(0, 32.5)')).toEqual(buildExpectedResult(0, 32.5));
});

it.each([
    [' ', 'empty'],
    ['Willow Lane 12', 'unreadable'],
    ['48.14.21, 17.10.04', 'unreadable'],
    ['48.1421N 17.1004O', 'unreadable'],
    ['48.1421', 'incomplete'],
    ['48,17', 'incomplete'],
    ['48,14,17', 'ambiguous'],
    ['48 14 17 10', 'ambiguous'],
    ['48.1421-17.1004', 'ambiguous'],
    ["48.5°30'N 17°6'E", 'ambiguous'],
    ['48.1421N 17.1004', 'hemispheres'],
    ['48.1421N 17.1004S', 'hemispheres'],
    ['-48.1421S 17.1004E', 'signAndHemisphere'],
    ["48°60'N 17°6'E", 'minutes'],
    ['90.1, 17', 'latitude'],
    ['48, -180.1', 'longitude'],
    ['(0, 0)', 'zero'],
    ['0,0', 'zero'],
    ['geo:0,0', 'zero'],
    ['https://maps.app.goo.gl/abc%2', 'link']
])('rejects %j with the message for "%s"', (text, errorCode) => {
    expect(parseCoordinates(text)).toEqual({errorCode});
    expect(en.report.picker.errors).toHaveProperty(errorCode);
});

import {createI18n} from '../../i18n';
import {createFormatters} from '../../utils/createFormatters';

const buildFormatters = ({language = 'en', units = 'metric'} = {}) =>
    createFormatters({t: createI18n(language).t, language, units});

it.each([
    [240.4, 'metric', '240\u00a0m'],
    [999.6, 'metric', '1\u00a0km'],
    [1_240, 'metric', '1.2\u00a0km'],
    [1_234_000, 'metric', '1,234\u00a0km'],
    [30, 'imperial', '98\u00a0ft'],
    [1_240, 'imperial', '0.8\u00a0mi']
])('formats %d m in %s units as %s', (distanceM, units, expected) => {
    expect(buildFormatters({units}).formatDistance(distanceM)).toBe(expected);
});

it.each([
    ['2027-01-08T09:00', 'today'],
    ['2027-01-07T23:00', 'yesterday'],
    ['2027-01-06T23:00', '2 days ago'],
    ['2026-12-18T12:00', '3 weeks ago'],
    ['2026-12-01T12:00', '1 month ago'],
    ['2024-06-01T12:00', '2 years ago']
])('describes %s as "%s" at 01:00 on 8 January 2027', (date, expected) => {
    jest.useFakeTimers({now: new Date('2027-01-08T01:00')});

    expect(buildFormatters().formatRelativeDate(date)).toBe(expected);
});

it('formats an unknown error code as the general message', () => {
    expect(buildFormatters().formatError('new_code')).toMatch(/^Something went wrong/);
});

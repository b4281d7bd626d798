import {screen} from '@testing-library/react-native';
import sk from '../../assets/langs/sk/translation.json';
import {createI18n} from '../../i18n';
import {createFormatters} from '../../utils/createFormatters';
import {advanceTime, createTestApp, navigateTo, pressControl} from '../support/createTestApp';

const launchAndChooseSlovak = async () => {
    const app = createTestApp({isSignedIn: true});
    await app.launch('Tabs', {screen: 'Settings'});
    await pressControl(/Language/);
    await pressControl(/Slovenčina/, 'radio');
    await advanceTime(1_000);
    return app;
};

it('runs on the Intl.PluralRules polyfill, as a phone does', () => {
    expect(String(Intl.PluralRules)).not.toContain('[native code]');
});

describe('acceptance check 11: after choosing Slovak', () => {
    it.each([
        ['Tabs', {screen: 'Map'}, sk.map.report],
        ['Tabs', {screen: 'DumpList'}, sk.dumpList.title],
        ['Tabs', {screen: 'Activity'}, sk.activity.empty.title],
        ['Tabs', {screen: 'Settings'}, sk.settings.language],
        ['Report', {}, sk.report.size.label],
        ['Export', {}, sk.export.dates.anyTime],
        ['SignIn', {}, sk.signIn.facebook]
    ])('%s %j is in Slovak', async (routeName, params, expectedText) => {
        await launchAndChooseSlovak();

        await navigateTo(routeName, params);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each(['0/1 hlásenie', '0/3 krajiny', '0/10 hlásení'])(
        'badge progress reads "%s"',
        async expectedText => {
            await launchAndChooseSlovak();

            await navigateTo('Tabs', {screen: 'Badges'});

            expect(screen.getByText(expectedText)).toBeOnTheScreen();
        }
    );
});

it.each([
    [1, '0/1 hlásenie'],
    [2, '0/2 hlásenia'],
    [5, '0/5 hlásení']
])('chooses the Slovak plural form for %d', (count, expectedText) => {
    expect(createI18n('sk').t('badges.progress.reports', {progress: 0, count})).toBe(expectedText);
});

it.each([
    [['de-AT'], 'Karte'],
    [['ja-JP'], 'Map'],
    [['ja-JP', 'fr-CA'], 'Carte']
])('with the system languages %j, names the first tab "%s"', async (languageTags, name) => {
    const app = createTestApp();
    app.services.device.getLanguageTags = () => languageTags;

    await app.launch();

    expect(screen.getByRole('tab', {name})).toBeOnTheScreen();
});

describe('in German', () => {
    const formatters = createFormatters({t: createI18n('de').t, language: 'de', units: 'metric'});

    it('writes a distance with a decimal comma', () => {
        expect(formatters.formatDistance(1_240)).toBe('1,2\u00a0km');
    });

    it('writes a date with the German month', () => {
        expect(formatters.formatDate('2027-05-15T12:00')).toBe('15. Mai 2027');
    });
});

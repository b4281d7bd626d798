import {expect, test} from './support/fixtures';

test('acceptance check 11: Slovak applies at once, with plural forms in badge progress', async ({
    app,
    api
}) => {
    await app.launch({session: await api.signInAs('demo')});
    await app.pressControl('Settings', 'tab');
    await app.pressControl(/^Language/);

    await app.pressControl('Slovenčina', 'radio');
    await app.pressControl('Odznaky', 'tab');

    await expect(app.getByText('1/1 hlásenie')).toBeVisible();
    await expect(app.getByText('1/3 krajiny')).toBeVisible();
    await expect(app.getByText('7/10 hlásení')).toBeVisible();
});

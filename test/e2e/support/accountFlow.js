export const fillField = (app, label, text) => app.page.getByLabel(label, {exact: true}).fill(text);

export const openSettings = async ({app, t}, launchOptions) => {
    await app.launch(launchOptions);
    await app.pressControl(t('tabs.Settings'), 'tab');
};

export const openSignIn = async ({app, t}, launchOptions) => {
    await openSettings({app, t}, launchOptions);
    await app.pressControl(t('signIn.steps.signIn.submit'));
};

export const submitCredentials = async (app, {email, password}) => {
    await fillField(app, 'E-mail', email);
    await fillField(app, 'Password', password);
    await app.page.keyboard.press('Enter');
};

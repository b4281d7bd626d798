/** Drives the report forms. app and t are the fixtures of the same names. */

const pressSubmit = async ({app, t}) => {
    await app.pressControl(t('report.submit'));
    await app.getByText(t('report.anonymous.label')).waitFor({state: 'hidden'});
};

const enterNoteAndAnonymity = async ({app, t}, {note, anonymous}) => {
    if (note) {
        await app.page.getByRole('textbox', {name: t('report.note.label')}).fill(note);
    }
    if (anonymous) {
        await app.page.getByRole('switch', {name: t('report.anonymous.label')}).check();
    }
};

export const openReportForm = async ({app, t}) => {
    await app.pressControl(t('map.report'));
    await app.page.getByRole('heading', {name: t('report.title.create')}).waitFor();
};

/** files are the paths or buffers that Playwright's setFiles accepts. */
export const pickGalleryFiles = async ({app, t}, files) => {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressControl(t('report.photos.gallery'));
    await (await fileChooser).setFiles(files);
};

/** Adds the open form's photo with the 1-based photoNumber, through the camera. */
export const takePhoto = async ({app, t}, photoNumber = 1) => {
    await app.pressControl(t('report.photos.camera'));
    await app.pressControl(t('camera.shutter'));
    const name = t('report.photos.remove', {number: photoNumber});
    await app.page.getByRole('button', {name}).waitFor();
};

/** Fills in the open report form. */
export const fillReport = async ({app, t}, {size = 'bag', types = ['plastic'], ...fields} = {}) => {
    await takePhoto({app, t});
    await app.pressControl(t(`dump.size.${size}`), 'radio');
    for (const type of types) {
        await app.pressControl(t(`dump.type.${type}`), 'checkbox');
    }
    await enterNoteAndAnonymity({app, t}, fields);
};

/** Fills in and submits the open report form, and waits until it has closed. */
export const submitReport = async (fixtures, fields) => {
    await fillReport(fixtures, fields);
    await pressSubmit(fixtures);
};

/** Fills in and submits the open "Still here" or "Mark cleaned" form, and waits until it has closed. */
export const submitUpdate = async (fixtures, {hasPhoto = true, ...fields} = {}) => {
    if (hasPhoto) {
        await takePhoto(fixtures);
    }
    await enterNoteAndAnonymity(fixtures, fields);
    await pressSubmit(fixtures);
};

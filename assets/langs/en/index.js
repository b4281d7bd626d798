export const en = {
    ...require('./shared.json'),
    activity: require('./activity.json'),
    badges: require('./badges.json'),
    camera: require('./camera.json'),
    dumpDetail: require('./dumpDetail.json'),
    dumpList: require('./dumpList.json'),
    export: require('./export.json'),
    map: require('./map.json'),
    onboarding: require('./onboarding.json'),
    privacy: require('./privacy.json'),
    report: require('./report.json'),
    settings: require('./settings.json'),
    signIn: require('./signIn.json')
};

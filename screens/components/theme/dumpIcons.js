export const STATUS_ICONS = {reported: 'material:trash-can', cleaned: 'material:check-bold'};

export const SIZE_ICONS = {
    handful: 'material:hand-extended',
    bag: 'material:sack',
    wheelbarrow: 'material:wheel-barrow',
    car: 'material:car-pickup'
};

export const WASTE_TYPE_ICONS = {
    plastic: 'material:bottle-soda-classic',
    construction: 'material:wall',
    household: 'material:sofa',
    metal: 'material:barrel',
    glass: 'material:glass-fragile',
    electronics: 'material:television-classic',
    organic: 'material:leaf',
    hazardous: 'material:biohazard',
    other: 'material:dots-horizontal'
};

/** Props of an IconCircle, by event kind. */
export const EVENT_ICONS = {
    created: {icon: STATUS_ICONS.reported, tone: 'danger'},
    update: {icon: 'material:camera', tone: 'warning'},
    cleaned: {icon: STATUS_ICONS.cleaned, tone: 'success'}
};

/** Props of a Pill, by sync state. */
export const SYNC_STATE_ICONS = {
    pending: {icon: 'time-outline', tone: 'warning'},
    sending: {icon: 'cloud-upload-outline', tone: 'neutral'},
    limited: {icon: 'hourglass-outline', tone: 'warning'},
    needsSignIn: {icon: 'lock-closed-outline', tone: 'warning'},
    failed: {icon: 'alert-circle', tone: 'danger'},
    sent: {icon: 'checkmark-done', tone: 'success'},
    merged: {icon: 'git-merge-outline', tone: 'success'}
};

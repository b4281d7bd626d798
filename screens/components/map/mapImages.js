/** MapView's images prop. scripts/drawMapImages.js writes the files; ringN is N eighths green. */
export const MAP_IMAGES = {
    reported: require('../../../assets/images/map/reported.png'),
    cleaned: require('../../../assets/images/map/cleaned.png'),
    pending: require('../../../assets/images/map/pending.png'),
    ring0: require('../../../assets/images/map/ring0.png'),
    ring1: require('../../../assets/images/map/ring1.png'),
    ring2: require('../../../assets/images/map/ring2.png'),
    ring3: require('../../../assets/images/map/ring3.png'),
    ring4: require('../../../assets/images/map/ring4.png'),
    ring5: require('../../../assets/images/map/ring5.png'),
    ring6: require('../../../assets/images/map/ring6.png'),
    ring7: require('../../../assets/images/map/ring7.png'),
    ring8: require('../../../assets/images/map/ring8.png')
};

import {findNextBadge} from '../../screens/badges/badgeProgress';

const spotter = {metric: 'reports', threshold: 10, progress: 7, awardedAt: null};
const followUp = {metric: 'updates', threshold: 5, progress: 3, awardedAt: null};
const globetrotter = {metric: 'countries', threshold: 3, progress: 2, awardedAt: null};

it('suggests the badge with the fewest steps left', () => {
    expect(findNextBadge([spotter, followUp])).toBe(followUp);
});

it('prefers a badge that needs no travel', () => {
    expect(findNextBadge([globetrotter, spotter])).toBe(spotter);
});

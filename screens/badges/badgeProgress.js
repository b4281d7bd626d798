export const countRemaining = badge => Math.max(badge.threshold - badge.progress, 0);

const getCappedProgress = badge => Math.min(badge.progress, badge.threshold);

export const getProgressFraction = badge => getCappedProgress(badge) / badge.threshold;

const requiresTravel = badge => badge.metric === 'countries';

/**
 * Returns the locked badge with the fewest steps left; one that requires travel comes last.
 *
 * @param {import('../../api/schema').BadgeProgress[]} badges
 */
export const findNextBadge = badges =>
    badges
        .filter(badge => !badge.awardedAt)
        .sort(
            (first, second) =>
                requiresTravel(first) - requiresTravel(second) ||
                countRemaining(first) - countRemaining(second)
        )[0];

/** In "3/10 reports" the noun agrees with the threshold, so the threshold is the plural count. */
export const formatProgress = (t, badge) =>
    t(`badges.progress.${badge.metric}`, {
        progress: getCappedProgress(badge),
        count: badge.threshold
    });

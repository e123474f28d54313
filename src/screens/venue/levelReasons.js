const REACTION_PENALTY_POINTS = 20;
// Absorbs binary floating-point error: 0.57 * 100 is 56.99999999999999.
const EPSILON = 1e-9;

/** Rounds down, so that a score just below a threshold is never shown as reaching it. */
const toPoints = (fraction) => Math.max(0, Math.floor(fraction * 100 + EPSILON));

function getDedicatedReasons({ explanation: { dedicatedContributorCount, reactionCount } }, t) {
  return [
    { icon: 'barley-off', text: t('venue.why.dedicated', { count: dedicatedContributorCount }) },
    reactionCount > 0 && {
      icon: 'alert',
      tone: 'danger',
      text: t('venue.why.dedicatedReactions', { count: reactionCount }),
    },
  ];
}

function getScoreReasons({ explanation, tallies, reportCount }, t) {
  const { weightedShare, score, scoredReportCount, recentReportCount, reactionCount } = explanation;
  const unscoredReportCount = reportCount - scoredReportCount;
  return [
    scoredReportCount > 0 && {
      icon: 'clipboard-check-outline',
      text: t('venue.why.share', { count: scoredReportCount, points: toPoints(weightedShare) }),
    },
    reactionCount > 0 && {
      icon: 'alert',
      tone: 'danger',
      text: t('venue.why.reactions', {
        count: reactionCount,
        penalty: reactionCount * REACTION_PENALTY_POINTS,
        points: toPoints(score),
      }),
    },
    scoredReportCount > 0 &&
      recentReportCount > 0 && {
        icon: 'clock-outline',
        text: t('venue.why.recent', { count: recentReportCount }),
      },
    unscoredReportCount > 0 && {
      icon: 'help',
      text: t('venue.why.unscored', { count: unscoredReportCount }),
    },
    explanation.dedicatedContributorCount > 0 && {
      icon: 'barley-off',
      text:
        tallies.fullyGfVenue.no > 0
          ? t('venue.why.dedicatedDisputed')
          : t('venue.why.dedicatedUnconfirmed'),
    },
  ];
}

/**
 * Explains a venue's guidance level from the server's figures.
 * @param {import('../../api/venues').VenueDetail} venue
 * @returns {{icon: string, tone?: string, text: string}[]}
 */
export function getLevelReasons(venue, t) {
  const getReasons = venue.guidance === 'dedicated' ? getDedicatedReasons : getScoreReasons;
  return [
    ...getReasons(venue, t),
    venue.infoLevel === 'limited' && {
      icon: 'account-question-outline',
      text: t('venue.why.limited'),
    },
    venue.underReviewCount > 0 && {
      icon: 'flag-outline',
      tone: 'warning',
      text: t('venue.underReview', { count: venue.underReviewCount }),
    },
  ].filter(Boolean);
}

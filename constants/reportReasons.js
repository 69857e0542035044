/**
 * The ready-made reasons for a report. One travels as its key, so that an
 * operator reads it in their own language.
 */
export const REPORT_REASONS = [
  {key: 'scam', icon: 'warning-outline', fits: ['user', 'message', 'show']},
  {key: 'abuse', icon: 'hand-left-outline', fits: ['user', 'message', 'show']},
  {key: 'spam', icon: 'megaphone-outline', fits: ['user', 'message']},
  {key: 'counterfeit', icon: 'pricetag-outline', fits: ['show']},
  {key: 'prohibited', icon: 'ban-outline', fits: ['show']},
  {key: 'backedOut', icon: 'walk-outline', fits: ['user']},
];

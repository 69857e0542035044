export const CATEGORIES = [
  'Cars',
  'Watches',
  'Phones',
  'Coins',
  'Antiques',
  'Electronics',
  'Fashion',
  'Collectibles',
  'Other',
];

export const LOCALES = ['en', 'ar'];

export const TIMER_PRESETS = [15, 30, 60, 120, 180];

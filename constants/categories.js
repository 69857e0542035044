export const CATEGORY_LOOKS = {
  Cars: {icon: 'car-sport', color: '#DC2626'},
  Watches: {icon: 'watch', color: '#8B5CF6'},
  Phones: {icon: 'phone-portrait', color: '#F59E0B'},
  Coins: {icon: 'server', color: '#D97706'},
  Antiques: {icon: 'hourglass', color: '#14B8A6'},
  Electronics: {icon: 'headset', color: '#0EA5E9'},
  Fashion: {icon: 'shirt', color: '#EC4899'},
  Collectibles: {icon: 'diamond', color: '#F97316'},
  Other: {icon: 'grid', color: '#6B7280'},
};

const lot = (picture, title, startPrice, description, reservePrice) => ({
  picture,
  title,
  startPrice,
  description,
  reservePrice,
});

const WATCHES = {
  en: [
    lot(
      'diver',
      'Steel diver, blue dial, 41 mm',
      320,
      'Serviced last spring. With its box, papers and every link.',
    ),
    lot(
      'greenDial',
      '18k gold, emerald dial',
      1450,
      'Unpolished, from its first owner.',
      1460,
    ),
    lot(
      'chronograph',
      'Panda chronograph, 1969',
      780,
      'Hand-wound, with the original dial and hands.',
    ),
    lot(
      'dressWatch',
      'Rose gold dress watch',
      240,
      'Seven millimetres thin, on a new calf strap.',
    ),
    lot(
      'blackDial',
      'Gold automatic, black dial',
      410,
      'Keeps time to four seconds a day.',
    ),
  ],
  ar: [
    lot(
      'greenDial',
      'ساعة ذهب عيار 18 بميناء زمردي',
      1450,
      'لم تُلمَّع، ومن مالكها الأول.',
    ),
    lot(
      'diver',
      'ساعة غوص بميناء أزرق',
      320,
      'مع العلبة والأوراق وكامل الوصلات.',
      330,
    ),
    lot(
      'chronograph',
      'كرونوغراف باندا 1969',
      780,
      'تعبئة يدوية، والميناء والعقارب أصلية.',
    ),
    lot(
      'blackDial',
      'ساعة ذهب بميناء أسود',
      410,
      'أوتوماتيكية، بحالة الوكالة.',
    ),
    lot(
      'dressWatch',
      'ساعة رسمية من الذهب الوردي',
      240,
      'نحيفة، بسير جلد جديد.',
    ),
  ],
};

const HERITAGE = [
  lot(
    'brassDallah',
    'دلّة رسلان نحاسية منقوشة',
    900,
    'مختومة، وعمرها أكثر من ثمانين سنة.',
  ),
  lot(
    'amberBeads',
    'مسباح كهرمان، 33 حبة',
    650,
    'كهرمان قديم بكركوشة فضة.',
    700,
  ),
  lot('silverDallah', 'دلّة نزوانية من الفضة', 2200, 'شغل يد، مع فنجانين.'),
  lot(
    'turquoiseBeads',
    'مسباح فيروز بكركوشة ذهب',
    1200,
    'حبات متناسقة، بلا معالجة.',
  ),
];

const COINS = [
  lot('dinar', 'دينار ذهب بنقش هندسي', 180, 'وزنه 4.25 غرام، ونقشه واضح.'),
  lot('riyal', 'ريال فضة بنقش النخلة', 25, 'لم يُتداول، وبلمعته الأصلية.'),
  lot('baiza', 'بيسة نحاسية نادرة', 8, 'من مجموعة خاصة في مسقط.'),
];

const CARS = [
  lot(
    'coupe',
    '1964 grand tourer, rosso',
    185000,
    'Matching numbers, wire wheels, restored in 2019.',
    200000,
  ),
  lot(
    'offRoader',
    '1978 desert 4×4, hardtop',
    62000,
    'One family from new. No rust.',
  ),
];

export const watchShow = locale => ({
  title: {en: 'Thursday night watches', ar: 'سهرة الساعات النادرة'}[locale],
  categories: ['Watches'],
  currency: 'KWD',
  quickBids: [5, 10, 50],
  lots: WATCHES[locale],
});

/** A show with `inHours` is scheduled. The others are kept live. */
export const SHOWS = [
  {seller: {name: 'Faisal Watches', locale: 'en'}, ...watchShow('en')},
  {
    seller: {name: 'بيت التراث', locale: 'ar'},
    title: 'دلال ومسابيح من زمن الأولين',
    categories: ['Antiques', 'Collectibles'],
    currency: 'SAR',
    quickBids: [25, 50, 100],
    lots: HERITAGE,
  },
  {
    seller: {name: 'Marina Classics', locale: 'en'},
    title: 'Classics under the dunes',
    categories: ['Cars'],
    currency: 'AED',
    quickBids: [500, 1000, 5000],
    lots: CARS,
  },
  {
    seller: {name: 'مسكوكات مطرح', locale: 'ar'},
    title: 'عملات الخليج القديمة',
    categories: ['Coins'],
    currency: 'OMR',
    quickBids: [1, 5, 10],
    lots: COINS,
  },
  {
    seller: {name: 'ساعات المباركية', locale: 'ar'},
    ...watchShow('ar'),
    inHours: 3,
  },
  {
    seller: {name: 'Pearl Vintage', locale: 'en'},
    ...watchShow('en'),
    title: 'Dress watches from one estate',
    lots: WATCHES.en.slice(3),
    inHours: 26,
  },
];

export const BIDDERS = [
  {
    name: 'Noor',
    locale: 'en',
    lines: [
      'Good evening, everyone',
      'Beautiful piece 😍',
      'Can we see it closer?',
      'That was close!',
    ],
  },
  {
    name: 'بو خالد',
    locale: 'ar',
    lines: [
      'مساكم الله بالخير',
      'ما شاء الله، نظيفة',
      'التسليم وين؟',
      'تستاهل أكثر',
    ],
  },
  {
    name: 'Daniel',
    locale: 'en',
    lines: [
      'Is it all original?',
      'Been waiting for this one',
      'Great price 🔥',
      'Can I collect tomorrow?',
    ],
  },
  {
    name: 'مريم',
    locale: 'ar',
    lines: ['السلام عليكم', 'معها شهادة؟', 'قطعة نادرة 👌', 'مبروك للي أخذها'],
  },
];

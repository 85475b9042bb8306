import type { LanguageCode } from '@/deck/languages';

interface SampleText {
  heading: string;
  sentences: string[];
  statValue: string;
  longStatValue: string;
  author: string;
}

/** One language for each script of the supported languages, and German for its long words. */
export const SAMPLE_TEXTS = {
  en: {
    heading: 'Cooler cities start with trees',
    sentences: [
      'A five-year plan to shade our hottest streets',
      'Asphalt stores heat all day and releases it at night',
      'Bus stops and schoolyards have the least cover',
      'The best time to plant a tree was twenty years ago.',
    ],
    statValue: '30%',
    longStatValue: '$1,250,000.5',
    author: 'Proverb',
  },
  de: {
    heading: 'Kühlere Städte beginnen mit Bäumen',
    sentences: [
      'Ein Fünfjahresplan für Klimaanpassungsmaßnahmen',
      'Asphalt speichert Wärme und gibt sie nachts ab',
      'Öffentliche Bushaltestellen haben kaum Schatten',
      'Die Umweltverträglichkeitsprüfung beginnt im März.',
    ],
    statValue: '30 %',
    longStatValue: '125,5 Mrd. €',
    author: 'Sprichwort',
  },
  ru: {
    heading: 'Прохладный город начинается с деревьев',
    sentences: [
      'Пятилетний план озеленения самых жарких улиц',
      'Асфальт накапливает тепло и отдаёт его ночью',
      'Широколиственные деревья защищают пешеходов',
      'Лучшее время посадить дерево было двадцать лет назад.',
    ],
    statValue: '30 %',
    longStatValue: '125,5 млрд ₽',
    author: 'Пословица',
  },
  ja: {
    heading: '涼しい街は木から始まる',
    sentences: [
      '最も暑い通りに木陰をつくる5か年計画',
      'アスファルトは昼に熱をため、夜に放出する',
      'バス停と校庭は「日陰」が最も少ない',
      '木を植える最良の時期は、20年前だった。',
    ],
    statValue: '30%',
    longStatValue: '約一億二千五百万本の樹木',
    author: 'ことわざ',
  },
  ar: {
    heading: 'المدن الأبرد تبدأ بالأشجار',
    sentences: [
      'خطة خمسية لتظليل أشد شوارعنا حرارة',
      'يختزن الأسفلت الحرارة نهارًا ويطلقها ليلًا',
      'دورة الماء (H2O) في 3 خطوات.',
      'أفضل وقت لزراعة شجرة كان قبل عشرين عامًا.',
    ],
    statValue: '30%',
    longStatValue: '١٢٥ مليون طن',
    author: 'مثل شعبي',
  },
  hi: {
    heading: 'ठंडे शहर पेड़ों से शुरू होते हैं',
    sentences: [
      'सबसे गर्म सड़कों को छाया देने की पंचवर्षीय योजना',
      'डामर दिन भर गर्मी सोखता है और रात में छोड़ता है',
      'विद्यालयों के आसपास सबसे कम हरियाली है',
      'पेड़ लगाने का सबसे अच्छा समय बीस साल पहले था।',
    ],
    statValue: '30%',
    longStatValue: '₹1,250 करोड़',
    author: 'कहावत',
  },
  he: {
    heading: 'ערים קרירות מתחילות בעצים',
    sentences: [
      'תוכנית חומש להצללת הרחובות החמים ביותר',
      'מבוא ל-Python 3',
      'Shade matters (a lot).',
      'הזמן הטוב ביותר לשתול עץ היה לפני עשרים שנה.',
    ],
    statValue: '+30%',
    longStatValue: '125 מיליון ₪',
    author: 'פתגם',
  },
  el: {
    heading: 'Οι δροσερές πόλεις ξεκινούν από τα δέντρα',
    sentences: [
      'Πενταετές σχέδιο για τους θερμότερους δρόμους',
      'Η άσφαλτος αποθηκεύει θερμότητα όλη την ημέρα.',
    ],
    statValue: '30%',
    longStatValue: '125,5 δισ. €',
    author: 'Παροιμία',
  },
  vi: {
    heading: 'Thành phố mát hơn bắt đầu từ cây xanh',
    sentences: [
      'Kế hoạch năm năm che mát những con đường nóng nhất',
      'Nhựa đường giữ nhiệt cả ngày và tỏa ra vào ban đêm.',
    ],
    statValue: '30%',
    longStatValue: '1.250 tỷ VNĐ',
    author: 'Tục ngữ',
  },
  bn: {
    heading: 'শীতল শহরের শুরু গাছ দিয়ে',
    sentences: [
      'সবচেয়ে গরম রাস্তায় ছায়া দেওয়ার পাঁচ বছরের পরিকল্পনা',
      'গাছ লাগানোর সেরা সময় ছিল বিশ বছর আগে।',
    ],
    statValue: '৩০%',
    longStatValue: '১২৫ কোটি গাছ',
    author: 'প্রবাদ',
  },
  th: {
    heading: 'เมืองที่เย็นขึ้นเริ่มต้นจากต้นไม้',
    sentences: [
      'แผนห้าปีเพื่อสร้างร่มเงาให้ถนนที่ร้อนที่สุดในกรุงเทพมหานคร',
      'เวลาที่ดีที่สุดในการปลูกต้นไม้คือเมื่อยี่สิบปีก่อน',
    ],
    statValue: '30%',
    longStatValue: '125 ล้านบาท',
    author: 'สุภาษิต',
  },
  ko: {
    heading: '시원한 도시는 나무에서 시작됩니다',
    sentences: [
      '가장 더운 거리에 그늘을 만드는 5개년 계획',
      '나무를 심기에 가장 좋은 때는 이십 년 전이었습니다.',
    ],
    statValue: '30%',
    longStatValue: '약 1억 2500만 원',
    author: '속담',
  },
  'zh-Hans': {
    heading: '凉爽的城市从树木开始',
    sentences: ['为最炎热的街道遮阴的五年计划', '种一棵树最好的时间是“二十年前”，其次是现在。'],
    statValue: '30%',
    longStatValue: '约一亿二千五百万棵行道树',
    author: '谚语',
  },
} satisfies Partial<Record<LanguageCode, SampleText>>;

export type SampleLanguage = keyof typeof SAMPLE_TEXTS;

export const SAMPLE_LANGUAGES = Object.keys(SAMPLE_TEXTS) as SampleLanguage[];

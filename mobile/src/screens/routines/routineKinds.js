const SCHOOL_DAYS = [1, 2, 3, 4, 5];

/** The look and the starter template of each kind. templateIconNames maps a `routines.step.*` entry to its icon. */
export const ROUTINE_KINDS = {
  morning: {
    iconName: 'sunny',
    tone: 'warning',
    templateDays: SCHOOL_DAYS,
    templateIconNames: {
      makeBed: 'bed',
      getDressed: 'shirt',
      breakfast: 'restaurant',
      teeth: 'happy',
      bag: 'bag-handle',
    },
  },
  bedtime: {
    iconName: 'moon',
    tone: 'accent',
    templateDays: [0, ...SCHOOL_DAYS, 6],
    templateIconNames: { toys: 'cube', bath: 'water', pajamas: 'shirt', teeth: 'happy', story: 'book' },
  },
  other: {
    iconName: 'sparkles',
    tone: 'success',
    templateDays: SCHOOL_DAYS,
    templateIconNames: { hands: 'water', snack: 'restaurant', homework: 'pencil' },
  },
};

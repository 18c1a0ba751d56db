/** A bell with a navigation arrow cut out of it, in a 100 × 100 box. Fill it with the even-odd rule. */
export const BRAND_MARK_PATH =
  'M50 8a6 6 0 0 1 6 6v2.6C69 19.5 77 30 77 44v14l8.5 13.5C87.5 75 85.5 78 82 78H18c-3.5 0-5.5-3-3.5-6.5L23 58V44c0-14 8-24.5 21-27.4V14a6 6 0 0 1 6-6Z' +
  'M50 31L36 65l14-7 14 7Z' +
  'M39 83h22a11 10 0 0 1-22 0Z';

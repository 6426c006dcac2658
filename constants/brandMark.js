/** The running "K", drawn with round caps and joins on a square canvas of `canvasSize` units. */
export const BRAND_MARK = {
  canvasSize: 100,
  strokePath: 'M40 24 L28 77 M34 52 L58 40 M42 50 L58 62 L62 78',
  strokeWidth: 11,
  head: { cx: 71, cy: 27, r: 8.5 },
};

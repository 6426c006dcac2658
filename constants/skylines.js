/** `sunElevation` and `sunRadius` are fractions of the scene's height. */
export const SKIES = {
  dawn: {
    topColor: '#3B3F8F',
    horizonColor: '#F08A7E',
    farColor: '#A8636A',
    nearColor: '#3A2838',
    sunColor: '#FBD39B',
    sunElevation: 0.3,
    sunRadius: 0.18,
  },
  day: {
    topColor: '#1669B8',
    horizonColor: '#5CC8E8',
    farColor: '#3E8FB4',
    nearColor: '#16344A',
    sunColor: '#F6F0C8',
    sunElevation: 0.36,
    sunRadius: 0.14,
  },
  dusk: {
    topColor: '#2A1E5C',
    horizonColor: '#C2477F',
    farColor: '#83335F',
    nearColor: '#2B1630',
    sunColor: '#F7A968',
    sunElevation: 0.28,
    sunRadius: 0.18,
  },
  night: {
    topColor: '#0B1230',
    horizonColor: '#1F4A78',
    farColor: '#183659',
    nearColor: '#0B1527',
    sunColor: '#DCE6F5',
    sunElevation: 0.42,
    sunRadius: 0.07,
  },
};

// prettier-ignore
export const SKYLINE_VARIANTS = [
  {
    towerX: 0.57,
    sunX: 0.84,
    farRoofs: [[10, 60], [12, 92], [9, 55], [13, 70], [11, 48], [14, 62], [12, 44], [7, 78], [12, 56]],
    nearRoofs: [[14, 40], [9, 70], [16, 30], [7, 84], [12, 46], [15, 66], [8, 34], [11, 90], [8, 52]],
  },
  {
    towerX: 0.49,
    sunX: 0.76,
    farRoofs: [[7, 80], [15, 52], [6, 100], [14, 64], [12, 44], [10, 72], [15, 50], [9, 86], [12, 58]],
    nearRoofs: [[9, 72], [13, 38], [8, 96], [17, 44], [10, 62], [14, 30], [9, 76], [13, 42], [7, 68]],
  },
  {
    towerX: 0.55,
    sunX: 0.38,
    farRoofs: [[13, 50], [8, 84], [14, 60], [16, 42], [7, 90], [13, 56], [10, 74], [11, 46], [8, 96]],
    nearRoofs: [[6, 88], [15, 46], [11, 68], [12, 28], [14, 54], [6, 100], [16, 40], [9, 72], [11, 36]],
  },
];

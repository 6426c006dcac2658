import { OTHER_USER_IDS } from './people.mjs';

export const CLUBS = {
  canalCrew: {
    name: 'Canal Crew',
    description: 'Twice a week along the Landwehrkanal, all year, in three pace groups.',
    areaName: 'Kreuzberg',
    adminId: 'mara',
    memberIds: ['lena', ...OTHER_USER_IDS.slice(0, 58)],
    requesterIds: OTHER_USER_IDS.slice(58, 60),
  },
  runway: {
    name: 'Runway Runners',
    description: 'Early laps of Tempelhofer Feld before the kites are up. Wind is guaranteed.',
    areaName: 'Tempelhof',
    adminId: 'noor',
    memberIds: ['jonas', 'emil', 'kofi', 'omar', 'ida', 'zeynep', 'lukas', 'amara'],
    requesterIds: ['lena'],
  },
  trails: {
    name: 'Grunewald Trail Collective',
    description: 'Sand, roots and the only real hills in town. We walk the steep bits.',
    areaName: 'Grunewald',
    adminId: 'theo',
    memberIds: ['mara', 'felix', 'jakub', 'henrik', 'olena'],
    requesterIds: [],
  },
  slowClub: {
    name: 'Slow Coffee Club',
    description: 'Short, slow and always ending at a café. First-timers are very welcome.',
    areaName: 'Prenzlauer Berg',
    adminId: 'hanna',
    memberIds: ['priya', 'ben', 'clara', 'linh', 'frieda', 'anna'],
    requesterIds: [],
  },
};

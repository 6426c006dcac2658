// Fictional runners, as "display name: typical pace". The lower-case first name is the user id.
const PACES_BY_NAME = {
  'Mara Keller': '5:15',
  'Lena Wagner': '5:50',
  'Jonas Otto': '5:20',
  'Aylin Yilmaz': '5:45',
  'Noor Bakker': '5:10',
  'Emil Sommer': '5:50',
  'Anna Müller': '6:10',
  'Theo Lang': '4:40',
  'Priya Nair': '6:20',
  'Kofi Mensah': '4:50',
  'Sofia Rossi': '6:00',
  'Jakub Nowak': '5:05',
  'Hanna Berg': '6:40',
  'Mateo Ruiz': '5:30',
  'Yuki Tanaka': '5:40',
  'Felix Brandt': '4:55',
  'Clara Dubois': '6:15',
  'Omar Haddad': '5:25',
  'Ida Lindqvist': '5:35',
  'Ben Schuster': '7:00',
  'Zeynep Kaya': '5:55',
  'Lukas Vogel': '5:00',
  'Amara Okafor': '5:45',
  'Paul Richter': '6:05',
  'Olena Bondar': '5:30',
  'Nico Weiss': '4:45',
  'Linh Tran': '6:25',
  'David Cohen': '5:40',
  'Frieda Roth': '6:30',
  'Rafael Costa': '5:10',
  'Maja Horvat': '5:50',
  'Henrik Dahl': '5:15',
  'Leila Amini': '6:10',
  'Oskar Winter': '5:35',
  'Chloe Martin': '6:00',
  'Deniz Arslan': '5:05',
  'Greta Fuchs': '5:45',
  'Samir Khan': '6:20',
  'Elif Demir': '5:25',
  'Moritz Hahn': '4:50',
  'Nina Petrova': '5:55',
  'Tariq Saleh': '5:30',
  'Johanna Kraus': '6:35',
  'Liam Byrne': '5:20',
  'Mina Park': '6:05',
  'Anton Seidel': '5:40',
  'Carmen Vidal': '6:15',
  'Erik Jansen': '5:00',
  'Fatima Aziz': '6:30',
  'Gustav Lorenz': '5:45',
  'Helena Novak': '5:35',
  'Ivan Markov': '4:55',
  'Jule Neumann': '6:00',
  'Karim Mansour': '5:25',
  'Lotte Graf': '6:20',
  'Milan Jovanovic': '5:10',
  'Nora Engel': '5:50',
  'Pia Hartmann': '6:10',
  'Quentin Moreau': '5:30',
  'Rosa Albrecht': '6:25',
  'Simon Beck': '5:15',
  'Tilda Krüger': '5:55',
  'Umut Aydin': '5:40',
  'Tom Fischer': '6:30',
};

export function parsePace(pace) {
  const [minutes, seconds] = pace.split(':').map(Number);
  return minutes * 60 + seconds;
}

export const PEOPLE = Object.entries(PACES_BY_NAME).map(([displayName, pace]) => ({
  userId: displayName.split(' ')[0].toLowerCase(),
  displayName,
  paceMinSecPerKm: parsePace(pace),
}));

/** Everyone but the test logins, whose part in each run and club is stated explicitly. */
export const OTHER_USER_IDS = PEOPLE.map(({ userId }) => userId).filter(
  (userId) => !['mara', 'lena', 'tom'].includes(userId),
);

export const FRIEND_IDS = {
  lena: ['mara', 'jonas', 'aylin', 'anna', 'sofia', 'priya'],
  mara: ['jonas', 'theo', 'kofi', 'aylin', 'mateo'],
  jonas: ['aylin', 'mateo'],
  aylin: ['sofia', 'anna'],
};

/** Unanswered friend requests, as [requester, addressee]. */
export const FRIEND_REQUESTS = [
  ['emil', 'lena'],
  ['lena', 'yuki'],
  ['noor', 'mara'],
];

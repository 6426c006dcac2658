import { formatPace } from '../../../utils/pace';
import { parseCapacity, parseDistance, parseEmail, parsePace } from '../../../utils/parseInput';

describe('parseDistance', () => {
  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    [' 7,5 km', 7.5],
    ['7,50', 7.5],
    ['７．５', 7.5],
    ['10', 10],
    ['10,', 10],
    ['10K', 10],
    ['21.1km', 21.1],
    ['010', 10],
  ])('reads %p as %p km', (text, value) => {
    expect(parseDistance(text)).toEqual({ value });
  });

  test.each([
    ['7,5,1', /one number/],
    ['abc', /one number/],
    ['5-7', /one number/],
    ['-5', /one number/],
    ['1e1', /one number/],
    ['6 mi', /in km/],
    ['21,0975', /one decimal/],
    ['1.000', /one decimal/],
    ['  ', /Enter a distance/],
    ['km', /Enter a distance/],
  ])('refuses %p and names the cause', (text, cause) => {
    expect(parseDistance(text)).toEqual({ errorText: expect.stringMatching(cause) });
  });
});

describe('parsePace', () => {
  test.each([
    ...['5:30', '5.30', '5,30', '530', "5'30", '05:30', '0530', '5 30', '5 : 30', '5：30'],
    ...['5’30”', '5\'30"', '5′30″', '5´30', '5‘30', '5:30/km', '5:30 min/km', '5:30 Min'],
    ...['5min30', '5m30s', '5 min 30 s'],
  ])('reads %p as 330 seconds', (text) => {
    expect(parsePace(text)).toEqual({ value: 330 });
  });

  test.each(['6', '6:', '6.0', '6:00', '600', "6'", '6 min'])('reads %p as 360 seconds', (text) => {
    expect(parsePace(text)).toEqual({ value: 360 });
  });

  test.each([
    ['5.5', /two digits/],
    ['5:3', /two digits/],
    ['5:75', /up to 59/],
    ['575', /up to 59/],
    ['5:300', /minutes and seconds/],
    ['5:30-6:00', /minutes and seconds/],
    ['10 km/h', /minutes and seconds/],
    ['fast', /minutes and seconds/],
    [' ', /Enter a pace/],
  ])('refuses %p and names the cause', (text, cause) => {
    expect(parsePace(text)).toEqual({ errorText: expect.stringMatching(cause) });
  });

  test('reads every formatted pace back, with and without its colon', () => {
    for (let value = 180; value <= 720; value += 1) {
      expect(parsePace(formatPace(value))).toEqual({ value });
      expect(parsePace(formatPace(value).replace(':', ''))).toEqual({ value });
    }
  });
});

describe('parseCapacity', () => {
  test('reads a whole number between spaces', () => {
    expect(parseCapacity(' 12 ')).toEqual({ value: 12 });
  });

  test.each(['12,5', '-3', 'twelve', '10-12'])('refuses %p', (text) => {
    expect(parseCapacity(text).errorText).toMatch(/whole number/);
  });
});

describe('parseEmail', () => {
  test.each([
    [' Runner@Example.com ', 'runner@example.com'],
    ['runner@example.com\n', 'runner@example.com'],
    ["o'brien+runs@mail.example.co.uk", "o'brien+runs@mail.example.co.uk"],
  ])('reads %p as %p', (text, value) => {
    expect(parseEmail(text)).toEqual({ value });
  });

  test.each([
    ...['runner', 'runner@', 'runner@example', 'runner@example,com', 'run ner@example.com'],
    ...['runner@@example.com', 'runner@example.com.', 'runner@example..com'],
  ])('refuses %p', (text) => {
    expect(parseEmail(text).errorText).toMatch(/full email address/);
  });
});

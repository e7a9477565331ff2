import { scoreText } from '../../scoring/__tests__/scoreText';

const NUMBERS = [
  ['1999', 'nineteen ninety nine'],
  ['2005', 'twenty oh five'],
  ['1,500', 'fifteen hundred'],
  ['105', 'a hundred and five'],
  ['007', 'double oh seven'],
  ['7 million', '7000000'],
  ['-0.5', 'minus point five'],
  ['2.5 million', 'two and a half million'],
  ['21st', 'twenty-first'],
  ['1½', 'one and a half'],
  ['1 1/2', 'one and one half'],
  ['1/10th', 'one tenth'],
  ["the '90s", 'the nineties'],
  ['Henry VIII', 'Henry the eighth'],
  ['World War I', 'world war one'],
  ['10-20%', 'ten to twenty percent'],
  ['10-20%', '10% to 20%'],
  ['500,000', 'half a million'],
  ['250,000', 'a quarter of a million'],
  ['10k+', 'ten thousand plus'],
  ['4.8/5', 'four point eight out of five'],
  ['Scene i', 'scene one'],
  ['(415) 555-0142', '4155550142'],
];

const MONEY_AND_UNITS = [
  ['$2.5M', '$2.5 million'],
  ['$2.5M', '$2,500,000'],
  ['$5M', 'five million'],
  ['$2.5M', 'two and a half million'],
  ['$50,000', 'fifty grand'],
  ['5 MW', 'five megawatts'],
  ['5 mW', 'five milliwatts'],
  ['2 mL', 'two milliliters'],
  ["6'2", 'six foot two'],
  ['$5-10M', 'five to ten million dollars'],
  ['$4.05', 'four dollars and five cents'],
  ['$19.99', 'nineteen ninety nine'],
  ['£0.20', 'twenty pence'],
  ['$20/mo', 'twenty dollars a month'],
  ['one percent', 'one%'],
  ['60 km/h', 'sixty kilometres an hour'],
  ['18 km²', 'eighteen square kilometers'],
  ['1.5 h', 'an hour and a half'],
  ['-5°F', 'minus five degrees Fahrenheit'],
];

const TIMES_AND_DATES = [
  ['8:06', 'eight oh six'],
  ['5pm', '5:00 PM'],
  ['12:45', 'a quarter to one'],
  ['11 p.m.', 'eleven at night'],
  ['9:00-10:30', 'nine to ten thirty'],
  ['12 pm', 'noon'],
  ['July 4, 1776', 'the fourth of July seventeen seventy six'],
  ['2024-03-05', 'March fifth twenty twenty four'],
  ['10/06/2005', 'Oct. 6th 2005'],
];

const REFERENCES = [
  ['John 3:16', 'John three sixteen'],
  ['John 3:16', 'John chapter three verse sixteen'],
  ['1 Cor. 13:4-7', 'first Corinthians 13 verses 4 through 7'],
  ['Ps. 23', 'Psalm twenty three'],
];

const SPELLINGS = [
  ['Dr. Lee', 'doctor Lee'],
  ['R&D', 'R and D'],
  ['No. 5', 'number five'],
  ['401(k)', 'four oh one K'],
  ['COVID-19', 'Covid nineteen'],
  ['24/7', 'twenty four seven'],
  ['example.com', 'example dot com'],
  ['healthcare', 'health care'],
  ['colour-blind', 'color blind'],
  ['centre', 'center'],
  ['manoeuvre', 'maneuver'],
  ["o'er", 'over'],
  ["heav'n", 'heaven'],
  ['their', "they're"],
  ['your', "you're"],
  ['plan B', 'plan be'],
  ['Jon', 'John'],
  ['blest', 'blessed'],
  ["th'oppressor's", "the oppressor's"],
  ['to', '2'],
  ["company's", 'companies'],
];

describe.each([...NUMBERS, ...MONEY_AND_UNITS, ...TIMES_AND_DATES, ...REFERENCES, ...SPELLINGS])(
  '"%s" and "%s"',
  (first, second) => {
    it('match when the first is the text', () => {
      expect(scoreText(first, second).scorePct).toBe(100);
    });

    it('match when the second is the text', () => {
      expect(scoreText(second, first).scorePct).toBe(100);
    });
  },
);

it.each([
  ['horse', 'horses', 100],
  ['horse', 'hose', 100],
  ['hose', 'horse', 0],
  ['nation', 'motion', 0],
])(
  'applies the one-letter tolerance to "%s" heard as "%s": %i',
  (body, transcript, expectedScorePct) => {
    expect(scoreText(body, transcript).scorePct).toBe(expectedScorePct);
  },
);

it.each([
  ["we'll", 'well'],
  ["it's", 'it is'],
  ["can't", 'cannot'],
  ['red', 'reed'],
  ['and', 'an'],
  ['our', 'or'],
  ['I', 'one'],
  ['I', 'in'],
  ['thin', 'thing'],
  ['1', 'a'],
])('does not match the word "%s" with "%s"', (body, transcript) => {
  expect(scoreText(body, transcript).scorePct).toBe(0);
});

it.each([
  ['i’ the sun', 'in the sun'],
  ["rock 'n' roll", 'rock and roll'],
  ["goin' home", 'going home'],
  ["James' car", "James's car"],
])('matches the elision in "%s" with "%s"', (body, transcript) => {
  expect(scoreText(body, transcript).scorePct).toBe(100);
});

import { findUnitNumber } from '../unitNumber';

it.each([
  ['上の301号室から', '301号室'],
  ['３０１号の方', '301号'],
  ['３０１　号室', '301 号室'],
  ['三〇一号室', '三〇一号室'],
  ['B-201号室', 'B-201号室'],
  ['302の部屋', '302の部屋'],
  ['301さん', '301さん'],
  ['上の階の301から', '301'],
  ['部屋番号：301', '部屋番号:301'],
  ['It comes from Room 301.', 'Room 301'],
  ['ROOM  301', 'ROOM 301'],
  ['Ｒｏｏｍ３０１', 'Room301'],
  ['Apt. 4B', 'Apt. 4B'],
  ['flat 12, I think', 'flat 12'],
  ['unit no. 5', 'unit no. 5'],
  ['my neighbour in 4B', '4B'],
  ['302から聞こえます', '302'],
  ['#301', '#301'],
  ['＃３０１', '#301'],
])('finds the unit number in "%s"', (text, expectedMatch) => {
  expect(findUnitNumber(text)).toBe(expectedMatch);
});

it.each([
  '2027年1月9日 23:00〜24:00',
  '合計301回、67.3%',
  'さくら団地3号棟',
  '国道246号線',
  '090-1234-5678の方へ',
  'ワンルーム6畳',
  '1丁目2番3号',
  'I heard it in my room 3 times',
  'in the living room 23:00–24:00',
  'in my room 2-3 times a night',
  'in my room 55 dB',
  'in my flat 10 December',
  'in my room 2027-01-09',
  'in my room\n301 events',
  'I called #9110',
])('finds no unit number in %j', (text) => {
  expect(findUnitNumber(text)).toBeNull();
});

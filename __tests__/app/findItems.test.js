import {findItems} from '../../utils/findItems';

const items = [
  {position: 1, title: 'أوميغا سي ماستر 2'},
  {position: 2, title: 'Rolex Daytona'},
  {position: 3, title: 'ساعة جيب'},
];
const found = typed => findItems(items, typed).map(item => item.position);

test('a number in either digits finds its item before any title that holds it', () => {
  expect(found('٢')).toEqual([2, 1]);
});

test('words find a title in any order, case or Arabic spelling', () => {
  expect(found('ماستر اوميغا')).toEqual([1]);
  expect(found(' DAYT ')).toEqual([2]);
  expect(found('ساعه')).toEqual([3]);
  expect(found('Seiko')).toEqual([]);
  expect(found(' ')).toEqual([1, 2, 3]);
});

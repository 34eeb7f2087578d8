import { splitContactLinks } from '../splitContactLinks';

it.each([
  ['Text Maya at 312-555-0142', ['tel:3125550142']],
  ['(312) 555 0142, after 5', ['tel:3125550142']],
  ['+44 20 7946 0958', ['tel:+442079460958']],
  ['Write to maya1234567@example.org.', ['mailto:maya1234567@example.org']],
  ['312.555.0142 / m@example.org', ['tel:3125550142', 'mailto:m@example.org']],
  ['Knock at 1420 N Hoyne, 9-5', []],
  ['@maple_walks', []],
])('splits %j into parts with the links %j', (contactText, expectedUrls) => {
  const parts = splitContactLinks(contactText);

  expect(parts.flatMap(part => part.url ?? [])).toEqual(expectedUrls);
  expect(parts.map(part => part.text).join('')).toBe(contactText);
});

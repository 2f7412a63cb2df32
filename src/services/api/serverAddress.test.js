import {normalizeServerAddress} from './serverAddress';

it.each([
  [' Crew.Example.com ', 'https://crew.example.com'],
  ['https://crew.example.com:443/', 'https://crew.example.com'],
  ['https://crew.example.com/api/v1', 'https://crew.example.com'],
  ['http://10.0.2.2:8080', 'http://10.0.2.2:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
  ['', null],
  ['crew example', null],
  ['ftp://crew.example.com', null],
  ['https://user@crew.example.com', null],
  ['https://crew.example.com:70000', null],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeServerAddress(text)).toBe(expected);
});

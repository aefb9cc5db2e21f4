import { getProductionApiUrl } from '../apiUrl';

test('returns an HTTPS address without its trailing slash', () => {
  expect(getProductionApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each(['http://api.example.com', 'api.example.com', ''])('refuses the address "%s"', (url) => {
  expect(() => getProductionApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
});

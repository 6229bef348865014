import { parseApiUrl } from './apiUrl';

it('refuses plain HTTP in a release build', () => {
  expect(() => parseApiUrl('http://api.clinic.example', false)).toThrow('must start with https://');
});

it('accepts plain HTTP in a development build', () => {
  expect(parseApiUrl('http://localhost:8000', true)).toBe('http://localhost:8000');
});

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.clinic.example/', false)).toBe('https://api.clinic.example');
});

it('names the variable when it is missing', () => {
  expect(() => parseApiUrl(undefined, true)).toThrow('EXPO_PUBLIC_API_URL must be set');
});

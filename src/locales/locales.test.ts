import { en } from './en';
import { es } from './es';
import { i18n } from './i18n';
import { translateError } from './translateError';

function flattenTexts(node: object | string, path = ''): [key: string, text: string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, `${path}/${key}`));
}

function listPlaceholders(locale: object) {
  return Object.fromEntries(
    flattenTexts(locale).map(([key, text]) => [key, new Set(text.match(/(?<={{)\w+/g))]),
  );
}

afterEach(() => i18n.changeLanguage('en'));

describe('locales', () => {
  it('have the same keys', () => {
    const listKeys = (locale: object) =>
      flattenTexts(locale)
        .map(([key]) => key)
        .sort();
    expect(listKeys(es)).toEqual(listKeys(en));
  });

  it('use the same placeholders in each text', () => {
    expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
  });
});

describe('translateError', () => {
  const shortStock = {
    code: 'insufficient_stock',
    detail: 'from the server',
    params: { available: '4.5' },
  };

  it("fills in the params of a code from a feature's texts", () => {
    expect(translateError(shortStock)).toBe('Only 4.5 available');
  });

  it("formats a quantity with the language's decimal separator", async () => {
    await i18n.changeLanguage('es');
    expect(translateError(shortStock)).toContain('4,5');
  });

  it("falls back to the server's detail for a code without a text", () => {
    expect(translateError({ code: 'new_code', detail: 'Not allowed today' })).toBe(
      'Not allowed today',
    );
  });

  it('gives a general message for a value without a code', () => {
    expect(translateError(new Error('boom'))).toBe('Something went wrong. Try again.');
  });
});

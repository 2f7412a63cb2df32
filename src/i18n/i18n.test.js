import {i18n} from '.';

describe('i18n', () => {
  it('leaves an apostrophe in an interpolated name unescaped', () => {
    const actual = i18n.t('absent', {
      defaultValue: '{{name}}',
      name: "João O'Brien",
    });

    expect(actual).toBe("João O'Brien");
  });
});

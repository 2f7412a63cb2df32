import {i18n} from '.';

describe('i18n', () => {
  it('leaves an apostrophe in an interpolated name unescaped', () => {
    const actual = i18n.t('auth:welcome.title', {name: "João O'Brien"});

    expect(actual).toBe("Welcome, João O'Brien");
  });
});

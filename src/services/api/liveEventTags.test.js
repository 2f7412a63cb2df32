import {ALL_TAGS, enumValues, getLiveEventTags} from '.';

it.each(enumValues.SubjectType)(
  'maps a %s event to tags of the contract',
  subjectType => {
    const actual = getLiveEventTags({subjectType});

    expect(actual).not.toEqual([]);
    expect(ALL_TAGS).toEqual(expect.arrayContaining(actual));
  },
);

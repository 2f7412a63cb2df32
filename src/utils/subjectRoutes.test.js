import {getSubjectRoute, getTabRoute} from './subjectRoutes';

describe('getSubjectRoute', () => {
  it("passes the id under the screen's own param name", () => {
    const actual = getSubjectRoute({subjectType: 'leave', subjectId: '42'});

    expect(actual).toEqual({
      name: 'LeaveRequestDetail',
      params: {requestId: '42'},
    });
  });

  it('opens Home for a type that a newer server added', () => {
    const actual = getSubjectRoute({subjectType: 'survey', subjectId: '42'});

    expect(actual).toEqual(getTabRoute('Home'));
  });
});

import {act, renderHook} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';

import {i18n} from '../i18n';
import network from '../i18n/locales/en/network.json';
import {applyFieldErrors, getErrorText} from './errors';

i18n.addResource('en', 'leave', 'errors.test_rule', 'Only {{days}} left');

function buildValidationError(field, code, params) {
  return {
    status: 422,
    code: 'validation_failed',
    errors: [{field, code, params}],
  };
}

describe('getErrorText', () => {
  it("finds a code in a feature's namespace and inserts its params", () => {
    const error = {status: 422, code: 'test_rule', params: {days: 2}};

    expect(getErrorText(error)).toBe('Only 2 left');
  });

  it("prefers a feature's field code to validation_failed", () => {
    const error = buildValidationError('days', 'test_rule', {days: 2});

    expect(getErrorText(error)).toBe('Only 2 left');
  });

  it.each([
    [{status: 403, code: 'new_code'}, network.errors.forbidden],
    [{status: 500, code: 'new_code'}, network.errors.internal_error],
    [buildValidationError('a', 'too_large'), network.errors.validation_failed],
    [new TypeError('x is undefined'), network.errors.unknown],
  ])('gives a general text for %j', (error, expected) => {
    expect(getErrorText(error)).toBe(expected);
  });
});

describe('applyFieldErrors', () => {
  function applyToForm(error, fieldNames) {
    const {result} = renderHook(() => {
      const form = useForm({defaultValues: {code: '', steps: [{title: ''}]}});
      return {form, errors: form.formState.errors};
    });
    act(() => applyFieldErrors(error, result.current.form, fieldNames));
    return result.current.errors;
  }

  it('puts an error under its nested field', () => {
    const actual = applyToForm(
      buildValidationError('steps[0].title', 'too_long'),
    );

    expect(actual.steps[0].title.message).toBe(network.fieldErrors.too_long);
    expect(actual.root).toBeUndefined();
  });

  it('puts a mapped code under its field', () => {
    const error = {status: 422, code: 'test_rule', params: {days: 2}};

    const actual = applyToForm(error, {test_rule: 'code'});

    expect(actual.code.message).toBe('Only 2 left');
  });

  it('puts the error of a field that the form lacks on the root', () => {
    const actual = applyToForm(buildValidationError('other', 'required'));

    expect(actual.root.server.message).toBe(network.errors.validation_failed);
  });

  it('puts a connection error on the root', () => {
    const actual = applyToForm({status: 0, code: 'timeout', errors: []});

    expect(actual.root.server.message).toBe(network.errors.timeout);
  });
});

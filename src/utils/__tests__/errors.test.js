import openApi from '../../../server/openapi.json';
import { ApiError } from '../../api/errors';
import { i18n } from '../../i18n';
import errors from '../../i18n/locales/en/errors.json';
import { getErrorMessage } from '../errors';

const buildRefusal = (data) => new ApiError({ kind: 'refused', status: 400, data });

test('has a message for exactly the error codes of the API', () => {
  const codes = openApi.components.schemas.Error.properties.code.enum;

  expect(Object.keys(errors.code).sort()).toEqual([...codes].sort());
});

test('translates a refusal by its code', () => {
  const error = buildRefusal({ code: 'venue_closed', message: 'Server text.' });

  expect(getErrorMessage(error, i18n.t)).toBe(errors.code.venue_closed);
});

test('shows the server message for an unknown code', () => {
  const error = buildRefusal({ code: 'newer_code', message: 'Server text.' });

  expect(getErrorMessage(error, i18n.t)).toBe('Server text.');
});

test('hides the technical message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'), i18n.t)).toBe(errors.unexpected);
});

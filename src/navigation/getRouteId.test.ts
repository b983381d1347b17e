import { readFileSync } from 'node:fs';
import { Children, Fragment } from 'react';
import { featureScreens } from './featureScreens';
import { getRouteId } from './getRouteId';

// A route without a link declares its parameters only in StackParamList.
const paramListSource = readFileSync(require.resolve('../types/navigation'), 'utf8');

function listScreenProps(element) {
  return element.type === Fragment
    ? Children.toArray(element.props.children).flatMap(listScreenProps)
    : [element.props];
}

const screensWithParams = listScreenProps(featureScreens).filter(
  ({ name }) => !paramListSource.includes(` ${name}: undefined;`),
);

it.each(screensWithParams)('identifies the route $name by its parameters', ({ getId }) => {
  expect(getId).toBe(getRouteId);
});

it('returns another id for another record', () => {
  expect(getRouteId({ params: { requestId: '1' } })).not.toBe(
    getRouteId({ params: { requestId: '2' } }),
  );
});

it.each([
  ['another tab', { section: 'school', tab: 'news' }, { section: 'school' }],
  ['another order', { section: 'city', type: 'taxi' }, { type: 'taxi', section: 'city' }],
  ['an undefined value', { section: undefined }, undefined],
])('returns the same id for %s', (_name, params, otherParams) => {
  expect(getRouteId({ params })).toBe(getRouteId({ params: otherParams }));
});

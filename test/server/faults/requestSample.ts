import type { RawInput } from '../../../dev/server/apiClient';
import type { Route } from '../../../src/contract/route';
import type { DemoRecords, Login } from './demoRecords';

/**
 * What an account with no relation to the demo data gets for the same request. It is
 * `allowed` where the route reads or writes only the caller's own or public data, and
 * `notSent` where the input is itself a credential or the route signs the caller out.
 */
type StrangerOutcome = 'refused' | 'allowed' | 'notSent';

/** A request that succeeds for `login`, provided that the samples are sent in order. */
export type RequestSample = [
  route: Route,
  login: Login,
  strangerOutcome: StrangerOutcome,
  getInput?: (records: DemoRecords) => RawInput,
];

/** Takes each path parameter that the sample does not set from `records.params`. */
export function buildSampleInput(
  [route, , , getInput]: RequestSample,
  records: DemoRecords,
): RawInput {
  const input = getInput?.(records);
  const params = Object.entries({
    ...records.params,
    ...Object(input?.params),
  }).filter(([name]) => route.path.includes(`:${name}`));
  return { ...input, params: Object.fromEntries(params) };
}

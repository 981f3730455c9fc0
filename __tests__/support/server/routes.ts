import openApi from '../../../server/openapi.json';
import type { HttpRequest, Route } from './types';

const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { responses }]) => ({
    // `Route` is generated from the same file.
    route: `${method.toUpperCase()} ${path}` as Route,
    successStatus: Math.min(
      ...Object.keys(responses).map(Number).filter(Number.isInteger),
    ),
  })),
);

/** Finds the operation of server/openapi.json that a request calls. */
export function matchRoute({ method, url }: HttpRequest) {
  const requestLine = `${method.toUpperCase()} ${new URL(url).pathname}`;
  for (const operation of OPERATIONS) {
    const pattern = operation.route.replace(/\{\w+\}/, '([^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(requestLine);
    if (match) {
      return { ...operation, id: match[1] ?? '' };
    }
  }
  throw new Error(`${requestLine} is not in server/openapi.json`);
}
